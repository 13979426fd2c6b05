import type { ToolRow } from '@/console/src/import/rows/toolRows';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { Tool } from '@/domain/tools/types';

import { groupInSteps } from './groupByKey';
import { isNearMatchAccepted, type NearMatch, type PlanContext } from './importPlan';
import type { Steps } from './steps';
import { listOtherUnits } from './toolUnits';

export interface ToolMatch {
  row: ToolRow;
  /** Identifies the row across imports: its asset number or, without one, a UUID derived from its cells. */
  rowKey: string;
  /** The number of tools that the row stands for. */
  unitCount: number;
  /** Those of them that exist. The first has the row's serial number and labels. */
  tools: Tool[];
  nearMatch?: NearMatch;
}

type MatchKey = string | null | false;

/** Pairs rows with the tools of `toolSource`, one kind of evidence at a time. A tool goes to one row at most. */
export class ToolMatcher {
  readonly matchedIds = new Set<string>();
  private readonly suggestedIds = new Set<string>();

  /** `fileAssetNoKeys` has the asset numbers in the file. */
  constructor(
    private readonly context: PlanContext,
    readonly toolSource: RecordSource,
    private openMatches: readonly ToolMatch[],
    readonly fileAssetNoKeys: ReadonlySet<string>,
  ) {}

  listUnmatchedTools(): Tool[] {
    return this.toolSource
      .listRecords('tools')
      .filter(({ id }) => !this.matchedIds.has(id) && !this.suggestedIds.has(id));
  }

  addUnit(match: ToolMatch, tool: Tool): void {
    if (match.tools.length === match.unitCount || this.matchedIds.has(tool.id)) return;
    this.matchedIds.add(tool.id);
    match.tools.push(tool);
  }

  /** Adds the units that belong with the first tool of `match`, except those that have a row of their own. */
  addOtherUnits(match: ToolMatch): void {
    for (const unit of listOtherUnits(this.context.source, this.toolSource, match))
      if (!this.fileAssetNoKeys.has(unit.assetNoKey)) this.addUnit(match, unit);
  }

  *matchEach(findTool: (match: ToolMatch) => Tool | undefined, nearType?: NearMatch['type']): Steps {
    for (const match of this.listOpenMatches()) {
      this.assignTool(match, findTool(match), nearType);
      yield;
    }
  }

  /** Pairs rows and tools of one key in their order. With `requiresUniqueKey`, only if each side has exactly one. */
  *matchByKey(
    getRowKey: (row: ToolRow) => MatchKey,
    getToolKey: (tool: Tool) => MatchKey,
    { nearType, requiresUniqueKey }: { nearType?: NearMatch['type']; requiresUniqueKey?: boolean } = {},
  ): Steps {
    const unmatchedTools = this.listUnmatchedTools();
    if (unmatchedTools.length === 0) return;
    const matchesByKey = yield* groupInSteps(this.listOpenMatches(), ({ row }) => getRowKey(row));
    if (matchesByKey.size === 0) return;
    for (const [key, tools] of yield* groupInSteps(unmatchedTools, getToolKey)) {
      const matches = matchesByKey.get(key) ?? [];
      if (requiresUniqueKey && (matches.length > 1 || tools.length > 1)) continue;
      const matchIterator = matches.values();
      for (const tool of tools) {
        // An earlier row may have taken it as a further unit.
        const match = this.matchedIds.has(tool.id) ? undefined : matchIterator.next().value;
        if (match) this.assignTool(match, tool, nearType);
        yield;
      }
    }
  }

  private listOpenMatches(): readonly ToolMatch[] {
    return (this.openMatches = this.openMatches.filter(
      ({ tools, nearMatch }) => tools.length === 0 && !nearMatch,
    ));
  }

  private assignTool(match: ToolMatch, tool: Tool | undefined, nearType?: NearMatch['type']): void {
    if (!tool || this.matchedIds.has(tool.id)) return;
    if (nearType) {
      match.nearMatch = { recordId: tool.id, type: nearType };
      this.suggestedIds.add(tool.id);
      if (!isNearMatchAccepted(this.context, nearType)) return;
    }
    this.addUnit(match, tool);
    this.addOtherUnits(match);
  }
}
