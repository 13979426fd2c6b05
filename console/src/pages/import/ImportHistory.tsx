import { Box, Button, Divider, Group, Text } from '@mantine/core';
import { compact, orderBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '@/components/theme/tokens';
import { Panel } from '@/console/src/components/Page';
import { StatusPill } from '@/console/src/components/StatusPill';
import { useCanReadAll } from '@/console/src/hooks/useCanReadAll';
import { useDialog } from '@/console/src/hooks/useDialog';
import type { StoredImport } from '@/domain/imports/types';
import { useHistoryLoad } from '@/hooks/data/useHistoryLoad';
import { useRecord, useRecordList, useRecordSelector } from '@/hooks/data/useRecords';
import { formatDateTime } from '@/lib/formatTime';

import { IMPORT_TARGETS } from './recordTypes';
import { UndoDialog } from './UndoDialog';

const HISTORY_PAGE_SIZE = 10;

function ImportEntry({ storedImport, onUndo }: { storedImport: StoredImport; onUndo(): void }) {
  const { id, fileName, recordType, rowCount, userId, at, undoneAt, undoneByUserId } = storedImport;
  const { t } = useTranslation();
  const user = useRecord('users', userId);
  const undoingUser = useRecord('users', undoneByUserId);
  const hasRecords = useRecordSelector((view) => view.countRecords('importOrigins', 'importId', id) > 0);
  const { isComplete } = useHistoryLoad();
  const canUndo = useCanReadAll('certifications') || recordType !== 'certifications';
  const details = compact([
    t(`console.sections.${IMPORT_TARGETS[recordType].section}`),
    t('console.table.rowCount', { count: rowCount }),
    user?.displayName,
    formatDateTime(t, at),
    undoneAt &&
      t('console.importHistory.undoneBy', {
        name: undoingUser?.displayName,
        time: formatDateTime(t, undoneAt),
      }),
  ]);
  return (
    <>
      <Divider color={colors.border} />
      <Group gap="sm">
        <Box flex="1 1 15rem" style={{ overflowWrap: 'anywhere' }}>
          <Text fw={600}>{fileName}</Text>
          <Text size="sm" c="dimmed">
            {details.join(' · ')}
          </Text>
        </Box>
        {undoneAt !== null && (hasRecords || isComplete) && (
          <StatusPill
            tone="neutral"
            label={t(`console.importHistory.${hasRecords ? 'partlyUndone' : 'undone'}`)}
          />
        )}
        {undoneAt === null && !hasRecords && isComplete && (
          <Text size="sm" c="dimmed">
            {t('console.importHistory.onlyUpdates')}
          </Text>
        )}
        {hasRecords && canUndo && (
          <Button
            variant="default"
            aria-label={t('console.importHistory.undoFile', { fileName })}
            onClick={onUndo}
          >
            {t('console.importHistory.undo')}
          </Button>
        )}
      </Group>
    </>
  );
}

/** Lists the company's imports, newest first. */
export function ImportHistory() {
  const { t } = useTranslation();
  const [dialog, openDialog] = useDialog();
  const [shownCount, setShownCount] = useState(HISTORY_PAGE_SIZE);
  const imports = orderBy(useRecordList('imports'), ['at'], ['desc']);
  if (imports.length === 0) return null;
  return (
    <Panel title={t('console.importHistory.title')}>
      {imports.slice(0, shownCount).map((storedImport) => (
        <ImportEntry
          key={storedImport.id}
          storedImport={storedImport}
          onUndo={() => openDialog((props) => <UndoDialog storedImport={storedImport} {...props} />)}
        />
      ))}
      {imports.length > shownCount && (
        <Button
          variant="default"
          w="fit-content"
          onClick={() => setShownCount(shownCount + HISTORY_PAGE_SIZE)}
        >
          {t('console.importPlan.showMore', { total: imports.length - shownCount })}
        </Button>
      )}
      {dialog}
    </Panel>
  );
}
