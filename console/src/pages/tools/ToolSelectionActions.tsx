import { compact, partition, uniq } from 'es-toolkit';

import { PrintLabelsButton } from '@/console/src/components/actionButtons';
import { isSingleTool } from '@/domain/pools/poolRecords';
import type { Tool } from '@/domain/tools/types';

/** `tools` has every unit of a selected pool row. */
export function ToolSelectionActions({ tools }: { tools: readonly Tool[] }) {
  const [singleTools, units] = partition(tools, isSingleTool);
  return (
    <>
      {units.length > 0 && (
        <PrintLabelsButton type="pool" ids={uniq(compact(units.map((unit) => unit.poolId)))} />
      )}
      {singleTools.length > 0 && <PrintLabelsButton type="tool" ids={singleTools.map((tool) => tool.id)} />}
    </>
  );
}
