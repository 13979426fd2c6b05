import { RecordIndex, type RecordChange } from '@/domain/records/RecordIndex';
import type { RecordSource } from '@/domain/records/RecordStore';

import type { Tool } from './types';

const TOOL_RANGE_FIELDS = ['dueDate', 'offRentDate', 'bleBatteryMillivolts'] as const;
type ToolRangeField = (typeof TOOL_RANGE_FIELDS)[number];

/** Finds tools by the optional fields that Home compares with a limit. One pass over the tools indexes them all. */
export class ToolRangeIndex extends RecordIndex {
  private readonly valuesByField: Record<ToolRangeField, Map<string, string | number>> = {
    dueDate: new Map(),
    offRentDate: new Map(),
    bleBatteryMillivolts: new Map(),
  };

  constructor(source: RecordSource) {
    super(source, []);
    source.listRecords('tools').forEach(this.addTool);
  }

  applyChange({ collection, id, previous, current }: RecordChange): boolean {
    if (collection !== 'tools') return false;
    if (TOOL_RANGE_FIELDS.every((field) => (previous?.[field] ?? null) === (current?.[field] ?? null)))
      return false;
    for (const field of TOOL_RANGE_FIELDS) this.valuesByField[field].delete(id);
    if (current) this.addTool(current);
    return true;
  }

  hasTools(field: ToolRangeField): boolean {
    return this.valuesByField[field].size > 0;
  }

  /** Lists the tools whose `field` is set, and is at most `maxValue` if that is given. */
  listToolIds<Field extends ToolRangeField>(field: Field, maxValue?: NonNullable<Tool[Field]>): string[] {
    const toolIds: string[] = [];
    this.valuesByField[field].forEach((value, toolId) => {
      if (maxValue === undefined || value <= maxValue) toolIds.push(toolId);
    });
    return toolIds;
  }

  // It runs for every tool before Home shows, so it does not loop over `TOOL_RANGE_FIELDS`.
  private readonly addTool = (tool: Tool): void => {
    if (tool.dueDate) this.valuesByField.dueDate.set(tool.id, tool.dueDate);
    if (tool.offRentDate) this.valuesByField.offRentDate.set(tool.id, tool.offRentDate);
    if (tool.bleBatteryMillivolts !== null)
      this.valuesByField.bleBatteryMillivolts.set(tool.id, tool.bleBatteryMillivolts);
  };
}
