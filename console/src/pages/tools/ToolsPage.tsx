import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton, ImportButton } from '@/console/src/components/actionButtons';
import { Page } from '@/console/src/components/Page';
import { useDialog } from '@/console/src/hooks/useDialog';
import { SECTION_ICONS } from '@/console/src/shell/sections';
import { describeFilters, FilterBar } from '@/console/src/tables/FilterBar';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

import { ToolDialog } from './ToolDialog';
import { filterTools } from './toolFilters';
import { ToolTable } from './ToolTable';
import { useToolFilters, useToolFilterValues } from './useToolFilters';

export function ToolsPage() {
  const { t } = useTranslation();
  const [dialog, openDialog] = useDialog();
  const filterValues = useToolFilterValues();
  const filters = useToolFilters(filterValues);
  const today = useToday();
  const tools = useRecordSelector(
    useCallback((source) => filterTools(source, filterValues, today), [filterValues, today]),
  );
  const title = t('console.sections.tools');
  const emptyState = {
    icon: SECTION_ICONS.tools,
    title: t('console.tools.empty'),
    hint: t('console.tools.emptyHint'),
  };
  return (
    <Page
      title={title}
      actions={
        <>
          <ImportButton type="tools" />
          <AddButton
            label={t('console.tools.add')}
            onClick={() => openDialog((props) => <ToolDialog {...props} />)}
          />
        </>
      }
    >
      <ToolTable
        label={title}
        tools={tools}
        listsUnits={!!filterValues.pool}
        filterBar={<FilterBar filters={filters} />}
        printSubtitle={describeFilters(filters, filterValues)}
        emptyState={Object.keys(filterValues).length > 0 ? undefined : emptyState}
      />
      {dialog}
    </Page>
  );
}
