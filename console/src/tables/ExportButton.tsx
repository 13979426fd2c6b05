import { Button, Menu } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { ChevronDown, Download } from 'lucide-react';
import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { pushToast } from '@/console/src/components/pushToast';
import { createWorkbook, loadWorkbookWriter } from '@/console/src/export/createWorkbook';
import { downloadFile } from '@/console/src/export/downloadFile';
import { formatTableCsv } from '@/console/src/export/formatCsv';
import { useSyncStatus } from '@/hooks/data/useSyncClient';

import type { Column } from './columns';
import { ToolbarButton } from './ToolbarButton';

const FILE_WRITERS = { xlsx: createWorkbook, csv: formatTableCsv };

export interface ExportOptions<Row> {
  /** For a row that stands for several, returns those. An export lists them in its place. */
  listMemberRows?(row: Row): readonly Row[];
}

interface ExportButtonProps<Row> extends ExportOptions<Row> {
  label: string;
  rows: readonly Row[];
  columns: readonly Column<Row>[];
}

function ExportButtonContent<Row>({ label, rows, columns, listMemberRows }: ExportButtonProps<Row>) {
  const { t } = useTranslation();
  // Until every record has loaded, an export would have blanks in place of values such as costs.
  const isDisabled = !useSyncStatus().hasAllRecords || rows.length === 0;
  // A table that is on screen must still export after the connection drops.
  useEffect(() => void loadWorkbookWriter().catch(noop), []);
  const download = useMutation({
    async mutationFn(extension: keyof typeof FILE_WRITERS) {
      const content = await FILE_WRITERS[extension](
        columns.filter((column) => !column.isDisplayOnly),
        listMemberRows ? rows.flatMap(listMemberRows) : rows,
      );
      downloadFile(label, extension, content);
    },
    onError: () => pushToast({ tone: 'danger', text: t('console.table.exportFailed') }),
  });
  return (
    <Button.Group>
      <ToolbarButton
        icon={Download}
        label={t('console.table.exportXlsx')}
        disabled={isDisabled}
        loading={download.isPending}
        onClick={() => download.mutate('xlsx')}
      />
      <Menu position="bottom-end" shadow="md" withInitialFocusPlaceholder={false}>
        <Menu.Target>
          <Button
            variant="default"
            px={8}
            aria-label={t('console.table.exportFormats')}
            disabled={isDisabled}
          >
            <ChevronDown size={16} />
          </Button>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item onClick={() => download.mutate('csv')}>{t('console.table.exportCsv')}</Menu.Item>
        </Menu.Dropdown>
      </Menu>
    </Button.Group>
  );
}

/** Memoised, so that typing in the table's search field does not render it. */
export const ExportButton = memo(ExportButtonContent) as typeof ExportButtonContent;
