import { memoize, sum } from 'es-toolkit';

import { RecordIndex, type RecordChange } from '@/domain/records/RecordIndex';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { RecordKey } from '@/domain/records/types';
import { foldText, toNaturalKey } from '@/domain/text';

import { getDisplayStatus, isOnRent } from './toolStatus';
import type { Tool, DisplayStatus } from './types';

/** Spaces and hyphens, except between two digits. */
const WORD_SEPARATORS = /(?<!\d)[\s-]+|[\s-]+(?!\d)/g;

interface ModelEntry {
  toolsById: Map<string, Tool>;
  statusCounts: Partial<Record<DisplayStatus, number>>;
  photoToolIds?: Set<string>;
  /** Absent until a unit is on rent. */
  rentedCount?: number;
}

interface IndexedUnit {
  tool: Tool;
  /** The status under which the tool is counted. It also depends on the type of the tool's place. */
  status: DisplayStatus;
}

export interface ToolModel {
  id: string;
  /** One of the counted units. */
  tool: Tool;
  unitCount: number;
  statusCounts: ModelEntry['statusCounts'];
  rentedCount?: number;
}

/** Without a `status`, every unit counts that is neither retired nor returned. */
export function isCountedStatus(toolStatus: string, status: DisplayStatus | null): boolean {
  return status ? toolStatus === status : toolStatus !== 'retired' && toolStatus !== 'returned_to_vendor';
}

function toKeyPart(text: string): string {
  return toNaturalKey(foldText(text).replace(WORD_SEPARATORS, ''));
}

export function formatMakeAndModel({ make, model }: Pick<Tool, 'make' | 'model'>): string {
  return [make, model].filter(Boolean).join(' ');
}

/** Groups the tools that have the same name, make and model, whatever their case, accents and spacing. */
export class ToolModelIndex extends RecordIndex {
  private readonly entriesByModelId = new Map<string, ModelEntry>();
  private readonly unitsById = new Map<string, IndexedUnit>();
  /** Null after a model was added or removed, until the next query. */
  private sortedModelIds: string[] | null = null;
  private readonly getKeyPart = memoize(toKeyPart);

  constructor(source: RecordSource) {
    super(source, ['tools']);
  }

  applyChange(change: RecordChange): boolean {
    const toolIds = this.listChangedToolIds(change);
    for (const id of toolIds) this.indexRecord({ collection: 'tools', id });
    return toolIds.length > 0;
  }

  /** The ID is also the model's sort key. It needs no build. A pool is a model of its own, whatever its makes. */
  getModelId({ name, make, model, poolId, status }: Tool): string {
    if (poolId && status !== 'retired') return `${this.getKeyPart(name)}\t\t\t${poolId}`;
    return `${this.getKeyPart(name)}\t${this.getKeyPart(make ?? '')}\t${this.getKeyPart(model ?? '')}`;
  }

  /** Returns undefined when no unit has `status`. */
  getModel(id: string, status: DisplayStatus | null = null): ToolModel | undefined {
    this.completeBuild();
    const entry = this.entriesByModelId.get(id);
    const statusCounts = { ...entry?.statusCounts };
    const unitCount = sum(
      Object.entries(statusCounts).map(([key, count]) => (isCountedStatus(key, status) ? count : 0)),
    );
    if (!entry || unitCount === 0) return undefined;
    for (const tool of entry.toolsById.values()) {
      if (isCountedStatus(getDisplayStatus(this.source, tool), status))
        return { id, tool, unitCount, statusCounts, rentedCount: entry.rentedCount };
    }
    return undefined;
  }

  /** Lists by name the models that have a unit with `status`, and whose name, make or model contains `text`. */
  listModels({
    status = null,
    text = '',
    limit,
  }: {
    status?: DisplayStatus | null;
    text?: string;
    limit: number;
  }): ToolModel[] {
    this.completeBuild();
    this.sortedModelIds ??= Array.from(this.entriesByModelId.keys()).sort();
    const keyPart = toKeyPart(text);
    const models: ToolModel[] = [];
    for (const id of this.sortedModelIds) {
      const model = id.includes(keyPart) && this.getModel(id, status);
      if (model && models.push(model) >= limit) break;
    }
    return models;
  }

  listUnits(modelId: string): Tool[] {
    this.completeBuild();
    return Array.from(this.entriesByModelId.get(modelId)?.toolsById.values() ?? []);
  }

  /** Returns a unit of the model of `tool` that has an uploaded photo. */
  findPhotoTool(tool: Tool): Tool | undefined {
    this.completeBuild();
    const [toolId = ''] = this.entriesByModelId.get(this.getModelId(tool))?.photoToolIds ?? [];
    return this.unitsById.get(toolId)?.tool;
  }

  /** Replaces by their model the units of a pool, and of each model that `matches` has in full, unless it is the only model. */
  groupMatches(matches: readonly Tool[], status: DisplayStatus | null): (Tool | ToolModel)[] {
    const matchCounts = new Map<string, number>();
    const rows = matches.map((tool) => {
      const modelId = isCountedStatus(getDisplayStatus(this.source, tool), status)
        ? this.getModelId(tool)
        : '';
      const position = matchCounts.get(modelId) ?? 0;
      if (modelId) matchCounts.set(modelId, position + 1);
      return { tool, modelId, position };
    });
    const getModel = memoize((modelId: string) => this.getModel(modelId, status));
    return rows.flatMap<Tool | ToolModel>(({ tool, modelId, position }) => {
      const model = getModel(modelId);
      const isWhole = matchCounts.size > 1 && model?.unitCount === matchCounts.get(modelId);
      if (!model || !(isWhole || tool.poolId)) return tool;
      return position === 0 ? model : [];
    });
  }

  protected override indexRecord({ id }: RecordKey): void {
    const previous = this.unitsById.get(id);
    const tool = this.source.getRecord('tools', id);
    // Adding first keeps the model's entry, and with it the sorted order, when only the status changes.
    if (tool) this.addUnit(tool);
    else this.unitsById.delete(id);
    if (previous)
      this.removeUnit(previous, !!tool && this.getModelId(tool) === this.getModelId(previous.tool));
  }

  private listChangedToolIds({ collection, id, previous, current }: RecordChange): string[] {
    if (collection !== 'places') return collection === 'tools' ? [id] : [];
    if ((previous?.type === 'repair_shop') === (current?.type === 'repair_shop')) return [];
    return this.source.queryRecords('tools', 'expectedPlaceId', id).map((tool) => tool.id);
  }

  private addUnit(tool: Tool): void {
    const modelId = this.getModelId(tool);
    let entry = this.entriesByModelId.get(modelId);
    if (!entry) {
      entry = { toolsById: new Map(), statusCounts: {} };
      this.entriesByModelId.set(modelId, entry);
      this.sortedModelIds = null;
    }
    const status = getDisplayStatus(this.source, tool);
    this.unitsById.set(tool.id, { tool, status });
    entry.toolsById.set(tool.id, tool);
    entry.statusCounts[status] = (entry.statusCounts[status] ?? 0) + 1;
    if (isOnRent(tool)) entry.rentedCount = (entry.rentedCount ?? 0) + 1;
    if (tool.photoUrl) (entry.photoToolIds ??= new Set()).add(tool.id);
    else entry.photoToolIds?.delete(tool.id);
  }

  /** `isReplaced`: the entry already holds a newer version of `tool`. */
  private removeUnit({ tool, status }: IndexedUnit, isReplaced: boolean): void {
    const modelId = this.getModelId(tool);
    const entry = this.entriesByModelId.get(modelId);
    if (!entry) return;
    entry.statusCounts[status] = (entry.statusCounts[status] ?? 0) - 1;
    if (isOnRent(tool)) entry.rentedCount = (entry.rentedCount ?? 0) - 1;
    if (isReplaced) return;
    entry.toolsById.delete(tool.id);
    entry.photoToolIds?.delete(tool.id);
    if (entry.toolsById.size > 0) return;
    this.entriesByModelId.delete(modelId);
    this.sortedModelIds = null;
  }
}
