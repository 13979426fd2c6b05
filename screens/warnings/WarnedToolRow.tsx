import type { ComponentProps } from 'react';

import { ToolGroupRow } from '@/components/cards/ToolGroupRow';
import type { AddressedTool } from '@/domain/warnings/types';

import { useWarnings } from './useWarnings';
import { WarningNotices } from './WarningNotices';

type WarnedToolRowProps = ComponentProps<typeof ToolGroupRow> & {
  /** Undefined for a tool that is not being handed over. */
  destination: AddressedTool['destination'] | undefined;
};

/** A `ToolGroupRow` with the warnings of its handover above the `footer`. */
export function WarnedToolRow({ destination, footer, ...rowProps }: WarnedToolRowProps) {
  const warnings = useWarnings(() =>
    destination === undefined ? [] : [{ tool: rowProps.tool, destination }],
  );
  return (
    <ToolGroupRow
      {...rowProps}
      footer={
        (warnings.length > 0 || !!footer) && (
          <>
            <WarningNotices warnings={warnings} />
            {footer}
          </>
        )
      }
    />
  );
}
