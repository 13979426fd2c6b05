import { compact, memoize, uniq } from 'es-toolkit';

import { consoleI18n } from '@/console/src/locales/i18n';
import { CodeIndex, resolveCode, type CodeMatch } from '@/domain/codes';
import { findMatchedPool, mergePoolMatches } from '@/domain/pools/poolLabels';
import { listPoolUnits } from '@/domain/pools/poolRecords';
import type { IndexClass, IndexedSource, RecordChange } from '@/domain/records/RecordIndex';
import { ToolSearchIndex } from '@/domain/search/ToolSearchIndex';
import { getDisplayStatus } from '@/domain/tools/toolStatus';
import type { Tool, DisplayStatus } from '@/domain/tools/types';

/** Returns the app's tool index, extended to the other columns of the Tools table. Statuses are in `language`. */
export const getToolIndexClass = memoize((language: string): IndexClass<ToolSearchIndex> => {
  const getStatusLabel = memoize((status: DisplayStatus) =>
    consoleI18n.t(`toolStatuses.${status}`, { lng: language }),
  );

  return class ConsoleToolIndex extends ToolSearchIndex {
    override applyChange(change: RecordChange): boolean {
      const toolIds = this.listDescribedToolIds(change);
      for (const toolId of toolIds) this.staleToolIds.add(toolId);
      return super.applyChange(change) || toolIds.length > 0;
    }

    protected override listDetailTexts(tool: Tool): string[] {
      const purchase = this.source.getRecord('toolPurchases', tool.id);
      return compact([
        getStatusLabel(getDisplayStatus(this.source, tool)),
        tool.notes,
        ...tool.aliasCodes,
        this.source.getRecord('kits', tool.kitId)?.name,
        this.source.getRecord('pools', tool.poolId)?.name,
        purchase?.vendor,
        purchase?.purchaseDate,
        purchase?.warrantyEndDate,
        ...(purchase?.extraFields.map((field) => field.value) ?? []),
      ]);
    }

    private listDescribedToolIds({ collection, id, previous, current }: RecordChange): readonly string[] {
      if (collection === 'toolPurchases') return [id];
      if (collection === 'pools' && previous?.name !== current?.name) return current?.toolIds ?? [];
      if (collection === 'kits' && previous?.name !== current?.name)
        return this.source.queryRecords('tools', 'kitId', id).map((tool) => tool.id);
      return [];
    }
  };
});

/** Resolves text from a keyboard or a handheld scanner. The units of one pool are one match. */
export function resolveTypedCode(source: IndexedSource, text: string): CodeMatch[] {
  return mergePoolMatches(source, resolveCode(source.getIndex(CodeIndex), { text, format: null }));
}

function listMatchedTools(source: IndexedSource, match: CodeMatch): readonly Tool[] {
  if (match.type === 'kit') return source.queryRecords('tools', 'kitId', match.id);
  const tool = source.getRecord('tools', match.id);
  if (tool) return [tool];
  const pool = findMatchedPool(source, match);
  return pool ? listPoolUnits(source, pool.id) : [];
}

/** Lists the tools that `query` names as a code, then every tool that matches it as text, best first. */
export function searchAllTools(source: IndexedSource, language: string, query: string): Tool[] {
  return uniq([
    ...resolveTypedCode(source, query).flatMap((match) => listMatchedTools(source, match)),
    ...source.getIndex(getToolIndexClass(language)).searchTools({ query, limit: Infinity }),
  ]);
}
