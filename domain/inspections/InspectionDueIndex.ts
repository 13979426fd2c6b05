import { isEqual, sumBy } from 'es-toolkit';

import { RecordIndex, type RecordChange } from '@/domain/records/RecordIndex';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { CalendarDate, RecordKey, RecordReader } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';

import { getDueKey, listCategorySchedules, listToolInspections, type ToolInspection } from './dueInspections';
import type { InspectionSchedule } from './types';

/** Names its tool by ID, so that a list of rows stays valid while tools move. */
export interface InspectionRow extends ToolInspection {
  id: string;
  toolId: string;
}

/** A missing tool cannot be inspected, so it has no rows until it is found. */
export function listInspectionRows(
  reader: RecordReader,
  tool: Tool,
  categorySchedules?: InspectionSchedule[],
): InspectionRow[] {
  if (tool.status === 'missing') return [];
  return listToolInspections(reader, tool, categorySchedules).map((inspection) =>
    Object.assign(inspection, { id: `${tool.id}/${inspection.schedule.id}`, toolId: tool.id }),
  );
}

/** Every tool's inspections, grouped by `getDueKey`. */
export class InspectionDueIndex extends RecordIndex {
  private readonly rowsByToolId = new Map<string, InspectionRow[]>();
  private readonly rowsByDueKey = new Map<string, Set<InspectionRow>>();
  private readonly schedulesByCategoryName = new Map<string, InspectionSchedule[]>();
  /** Set by a change that can affect any tool. The next query indexes all of them again. */
  private isStale = false;

  constructor(source: RecordSource) {
    super(source, ['tools']);
  }

  applyChange(change: RecordChange): boolean {
    if (this.affectsAllTools(change)) {
      this.schedulesByCategoryName.clear();
      this.isStale = true;
    }
    if (this.isStale) return true;
    if (change.collection === 'tools') return this.indexTool(change.id);
    const toolId = change.collection === 'inspectionSchedules' && (change.current ?? change.previous)?.toolId;
    return !!toolId && this.indexTool(toolId);
  }

  /** Lists the first `maxCount` rows that are failed or due by `endDate`, failed ones first and then by date. */
  listRows(endDate?: CalendarDate, maxCount = Infinity): InspectionRow[] {
    const rows: InspectionRow[] = [];
    for (const group of this.listGroups(endDate)) {
      for (const row of group) if (rows.push(row) >= maxCount) return rows;
    }
    return rows;
  }

  countRows(endDate: CalendarDate): number {
    return sumBy(this.listGroups(endDate), (group) => group.size);
  }

  hasTool(toolId: string): boolean {
    this.completeBuild();
    return !!this.rowsByToolId.get(toolId)?.length;
  }

  override completeBuild(): void {
    super.completeBuild();
    if (!this.isStale) return;
    this.rowsByToolId.clear();
    this.rowsByDueKey.clear();
    for (const { id } of this.source.listRecords('tools')) this.indexTool(id);
    this.isStale = false;
  }

  protected override indexRecord({ id }: RecordKey): void {
    this.indexTool(id);
  }

  private affectsAllTools(change: RecordChange): boolean {
    switch (change.collection) {
      case 'companies':
        return change.previous?.timeZone !== change.current?.timeZone;
      case 'inspectionSchedules':
        return !(change.current ?? change.previous)?.toolId;
      case 'categories':
        return Array.from(this.schedulesByCategoryName).some(
          ([name, schedules]) => !isEqual(schedules, listCategorySchedules(this.source, name)),
        );
      default:
        return false;
    }
  }

  private listGroups(endDate?: CalendarDate): Set<InspectionRow>[] {
    this.completeBuild();
    return Array.from(this.rowsByDueKey.keys())
      .filter((dueKey) => !endDate || dueKey <= endDate)
      .sort()
      .flatMap((dueKey) => this.rowsByDueKey.get(dueKey) ?? []);
  }

  private getCategorySchedules(name: string): InspectionSchedule[] {
    const schedules = this.schedulesByCategoryName.get(name) ?? listCategorySchedules(this.source, name);
    this.schedulesByCategoryName.set(name, schedules);
    return schedules;
  }

  /** Returns whether the tool's rows changed. */
  private indexTool(toolId: string): boolean {
    const tool = this.source.getRecord('tools', toolId);
    const rows = tool ? listInspectionRows(this.source, tool, this.getCategorySchedules(tool.category)) : [];
    const previousRows = this.rowsByToolId.get(toolId) ?? [];
    if (rows.length === previousRows.length && (rows.length === 0 || isEqual(rows, previousRows)))
      return false;
    for (const row of previousRows) this.rowsByDueKey.get(getDueKey(row))?.delete(row);
    for (const row of rows) {
      const dueKey = getDueKey(row);
      this.rowsByDueKey.set(dueKey, (this.rowsByDueKey.get(dueKey) ?? new Set<InspectionRow>()).add(row));
    }
    this.rowsByToolId.set(toolId, rows);
    return true;
  }
}
