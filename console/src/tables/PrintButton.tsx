import { ActionIcon, Tooltip } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { Printer } from 'lucide-react';
import { memo, useId, useState } from 'react';
import { createPortal, flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '@/hooks/data/useSyncClient';

import { PrintLayout, type PrintLayoutProps } from './PrintLayout';

/** The table whose button was pressed. The browser's own Print command leaves it null and prints every table. */
let requestedTableId: string | null = null;

function requestTable(tableId: string | null): void {
  requestedTableId = tableId;
}

/** While the browser prints, a layout of all `rows` replaces the page, which has only the rows in view. */
function PrintButtonContent<Row extends { id: string }>(props: PrintLayoutProps<Row>) {
  const { t } = useTranslation();
  const { hasAllRecords } = useSyncStatus();
  const tableId = useId();
  const [isPrinting, setIsPrinting] = useState(false);
  useWindowEvent('beforeprint', () =>
    flushSync(() => setIsPrinting((requestedTableId ?? tableId) === tableId)),
  );
  useWindowEvent('afterprint', () => {
    requestTable(null);
    setIsPrinting(false);
  });
  return (
    <>
      <Tooltip label={t('console.table.print')}>
        <ActionIcon
          variant="default"
          size="input-sm"
          aria-label={t('console.table.print')}
          disabled={!hasAllRecords || props.rows.length === 0}
          onClick={() => {
            requestTable(tableId);
            window.print();
          }}
        >
          <Printer size={18} />
        </ActionIcon>
      </Tooltip>
      {isPrinting && createPortal(<PrintLayout {...props} />, document.body)}
    </>
  );
}

/** Memoised, so that typing in the table's search field does not render it. */
export const PrintButton = memo(PrintButtonContent) as typeof PrintButtonContent;
