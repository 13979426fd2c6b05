import { Box, Group, Paper, Text } from '@mantine/core';
import { compact } from 'es-toolkit';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/console/src/components/EmptyState';
import { SearchSelect } from '@/console/src/forms/SearchSelect';
import type { Option } from '@/console/src/hooks/useRecordOptions';
import { useSearchParam } from '@/console/src/hooks/useSearchParam';
import { groupToolRows, type ToolTableRow } from '@/console/src/pages/tools/toolRows';
import type { ColumnFactory } from '@/console/src/tables/useColumns';
import type { User } from '@/domain/people/types';
import type { RecordSource } from '@/domain/records/RecordStore';
import { canHoldTools } from '@/domain/roles';
import { sortByText } from '@/domain/text';
import { listUserTools } from '@/domain/tools/toolScope';
import { useRecord, useRecordSelector } from '@/hooks/data/useRecords';

import { REPORT_ICONS } from './reportNames';
import { ReportTable } from './ReportTable';
import { defineValueColumns } from './valueColumns';

const createColumns: ColumnFactory<ToolTableRow> = (t, view) => {
  const { name, assetNo, serialNumber, place, status, quantity, value } = defineValueColumns(t, view);
  const model = {
    header: t('console.fields.model'),
    getValue: (row: ToolTableRow) => compact([row.make, row.model]).join(' '),
    isHidden: true,
  };
  // The sheet is handed to crew, who are shown no price unless the office chooses that column.
  const columns = {
    name,
    assetNo,
    model,
    serialNumber,
    place,
    status,
    quantity,
    value: { ...value, isHidden: true },
  };
  return Object.entries(columns).map(([id, column]) => ({ id, ...column }));
};

/** Includes people who have left and still hold tools. */
function listPersonOptions(source: RecordSource): Option[] {
  const users = source
    .listRecords('users')
    .filter((user) => canHoldTools(user) || source.countRecords('tools', 'holderUserId', user.id) > 0);
  return sortByText(users, (user) => user.displayName).map(({ id, displayName }) => ({
    value: id,
    label: displayName,
  }));
}

function SignatureLines({ name }: { name: string }) {
  const { t } = useTranslation();
  return (
    <Box style={{ breakInside: 'avoid' }}>
      <Text size="sm">{t('console.reports.holdings.statement')}</Text>
      <Group grow gap="xl" mt={56} align="flex-start">
        {[t('console.reports.holdings.signature', { name }), t('console.reports.signatureDate')].map(
          (label) => (
            <Text key={label} size="xs" pt={4} style={{ borderTop: '1px solid' }}>
              {label}
            </Text>
          ),
        )}
      </Group>
    </Box>
  );
}

function HoldingsTable({ user: { id, displayName } }: { user: User }) {
  const rows = useRecordSelector(useCallback((view) => groupToolRows(view, listUserTools(view, id)), [id]));
  return (
    <ReportTable
      name="holdings"
      subject={displayName}
      rows={rows}
      createColumns={createColumns}
      columnStorageKey="holdings"
      printFooter={<SignatureLines name={displayName} />}
    />
  );
}

export function HoldingsReport() {
  const { t } = useTranslation();
  const [userId, setUserId] = useSearchParam('person');
  const user = useRecord('users', userId);
  const prompt = t('console.reports.holdings.choose');
  return (
    <>
      <SearchSelect
        aria-label={prompt}
        placeholder={prompt}
        data={useRecordSelector(listPersonOptions)}
        value={userId}
        onChange={setUserId}
        maw={440}
      />
      {user ? (
        <HoldingsTable user={user} />
      ) : (
        <Paper withBorder flex={1} display="flex">
          <EmptyState
            icon={REPORT_ICONS.holdings}
            title={prompt}
            hint={t('console.reports.holdings.chooseHint')}
          />
        </Paper>
      )}
    </>
  );
}
