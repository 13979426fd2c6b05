import { Box, Button, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { getResultAppearance } from '@/components/theme/inspectionTones';
import { ConfirmDialog } from '@/console/src/components/Dialog';
import { PhotoLink } from '@/console/src/components/PhotoLink';
import { StatusPill } from '@/console/src/components/StatusPill';
import type { DialogProps, OpenDialog } from '@/console/src/hooks/useDialog';
import { getCertificateRecord } from '@/domain/inspections/inspectionResults';
import type { Inspection } from '@/domain/inspections/types';
import { listPhotoSources } from '@/domain/photos/photos';
import { useVoidConfirmation } from '@/hooks/data/useInspectionResults';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { formatInspectionAuthors } from '@/lib/formatInspections';
import { formatCalendarDate } from '@/lib/formatTime';

function VoidDialog({ result, onClose }: DialogProps & { result: Inspection }) {
  return <ConfirmDialog {...useVoidConfirmation(result)} onClose={onClose} />;
}

export function InspectionResultRow({ result, openDialog }: { result: Inspection; openDialog: OpenDialog }) {
  const { t } = useTranslation();
  const authors = useRecordSelector((view) => formatInspectionAuthors(t, view, result));
  const [certificate] = useRecordSelector((view) => listPhotoSources(getCertificateRecord(view, result)));
  const { labelKey, tone } = getResultAppearance(result);
  return (
    <Group gap="sm">
      <Box flex="1 1 15rem" style={{ overflowWrap: 'anywhere', whiteSpace: 'pre-line' }}>
        <Text fw={600}>{`${result.scheduleName} · ${formatCalendarDate(t, result.date)}`}</Text>
        <Text size="sm" c="dimmed">
          {authors}
        </Text>
        {result.note && <Text size="sm">{result.note}</Text>}
      </Box>
      {certificate && <PhotoLink source={certificate} label={t('inspections.certificate')} />}
      <StatusPill tone={tone} label={t(labelKey)} />
      {result.voidedAt === null && (
        <Button
          variant="default"
          onClick={() => openDialog((props) => <VoidDialog result={result} {...props} />)}
        >
          {t('inspections.void.action')}
        </Button>
      )}
    </Group>
  );
}
