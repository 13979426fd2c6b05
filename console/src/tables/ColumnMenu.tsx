import { Button, Checkbox, Popover, Stack } from '@mantine/core';
import { Columns3 } from 'lucide-react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { getColumnKey, type Column } from './columns';
import { ToolbarButton } from './ToolbarButton';
import type { ColumnChoice } from './useColumnChoice';

interface ColumnMenuProps<Row> extends ColumnChoice<Row> {
  columns: readonly Column<Row>[];
}

function ColumnMenuContent<Row>({
  columns,
  visibleColumns,
  toggleColumn,
  resetColumns,
}: ColumnMenuProps<Row>) {
  const { t } = useTranslation();
  return (
    <Popover position="bottom-end" shadow="md" trapFocus returnFocus>
      <Popover.Target>
        <ToolbarButton icon={Columns3} label={t('console.table.columns')} />
      </Popover.Target>
      <Popover.Dropdown p={0} maw={320}>
        <Stack gap="xs" p="sm" mah="55dvh" style={{ overflowY: 'auto', overflowWrap: 'anywhere' }}>
          {/* The first column names and opens a row, so it stays. */}
          {columns.slice(1).map((column) => (
            <Checkbox
              key={getColumnKey(column)}
              label={column.header}
              checked={visibleColumns.includes(column)}
              onChange={() => toggleColumn(column)}
            />
          ))}
        </Stack>
        <Button variant="subtle" fullWidth onClick={resetColumns}>
          {t('console.table.resetColumns')}
        </Button>
      </Popover.Dropdown>
    </Popover>
  );
}

/** Memoised, so that typing in the table's search field does not render it. */
export const ColumnMenu = memo(ColumnMenuContent) as typeof ColumnMenuContent;
