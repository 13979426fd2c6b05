import { Button, Center, Group, NativeSelect } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '@/components/theme/tokens';
import { Dialog } from '@/console/src/components/Dialog';
import { Notice } from '@/console/src/components/Notice';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { getCurrentPhotoId } from '@/domain/photos/photoEdits';
import { toPhotoSource, type PhotoSource } from '@/domain/photos/photos';
import { useOperation } from '@/hooks/data/useOperation';
import { usePhotoUri } from '@/hooks/data/usePhotoUri';
import { useRecord } from '@/hooks/data/useRecords';
import { formatRevision } from '@/lib/formatRevision';

import { SheetImage } from './SheetCard';

function FullSizeLink({ source }: { source: PhotoSource }) {
  const { t } = useTranslation();
  const { uri } = usePhotoUri(source, 'original');
  if (!uri) return null;
  return (
    <Button component="a" href={uri} target="_blank" variant="default">
      {t('console.plans.openFullSize')}
    </Button>
  );
}

/** Shows each revision of a sheet, and makes an earlier one current again. */
export function RevisionsDialog({ sheetId, onClose }: DialogProps & { sheetId: string }) {
  const { t } = useTranslation();
  const sheet = useRecord('planSheets', sheetId);
  const [chosenUrl, setChosenUrl] = useState('');
  const [restoreSheetRevision] = useOperation('restoreSheetRevision');
  if (!sheet?.imageUrl) return null;
  const shownUrl = chosenUrl || sheet.imageUrl;
  const source = toPhotoSource(shownUrl);
  const earlierOptions = sheet.earlierRevisions.map((revision) => ({
    value: revision.imageUrl,
    label: `${formatRevision(t, revision)} · ${t(revision.isWithdrawn ? 'plans.withdrawn' : 'plans.superseded')}`,
  }));
  const restoreRevision = () =>
    restoreSheetRevision(
      { sheetId, photoId: source.photoId, seenPhotoId: getCurrentPhotoId(sheet) },
      { successText: t('console.common.saved') },
    );
  return (
    <Dialog title={sheet.title} size="xl" onClose={onClose}>
      <Group align="flex-end">
        <NativeSelect
          flex="1 1 15rem"
          label={t('plans.revisions')}
          data={[
            { value: sheet.imageUrl, label: `${formatRevision(t, sheet)} · ${t('plans.current')}` },
            ...earlierOptions.reverse(),
          ]}
          value={shownUrl}
          onChange={(event) => setChosenUrl(event.currentTarget.value)}
        />
        <FullSizeLink source={source} />
      </Group>
      <Center h={400} bg={colors.track}>
        <SheetImage source={source} title={sheet.title} variant="original" />
      </Center>
      {shownUrl !== sheet.imageUrl && (
        <Notice
          tone="warning"
          text={t('console.plans.restoreHint')}
          action={<Button onClick={restoreRevision}>{t('console.plans.restore')}</Button>}
        />
      )}
    </Dialog>
  );
}
