import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { Grid } from '@/components/layout/Stack';
import { Sheet } from '@/components/sheets/Sheet';
import { getDestinationName } from '@/domain/custody/destinations';
import type { Destination } from '@/domain/custody/types';
import { useRecordView } from '@/hooks/data/useRecords';

import { CUSTODY_ACTION_ICONS } from './custodyIcons';
import { formatToolNames } from './formatToolNames';

interface UnfinishedDraftSheetProps {
  /** The tools that are left from an earlier transfer, which was addressed to `destination`. */
  toolIds: readonly string[];
  destination: Destination | null;
  /** Null if the next transfer names none. */
  nextDestination: Destination | null;
  onKeepTools(): void;
  onRemoveTools(): void;
  onClose(): void;
}

/** Asks about tools that would otherwise silently go to someone else, or silently leave the draft. */
export function UnfinishedDraftSheet({
  toolIds,
  destination,
  nextDestination,
  onKeepTools,
  onRemoveTools,
  onClose,
}: UnfinishedDraftSheetProps) {
  const { t } = useTranslation();
  const view = useRecordView();
  const count = toolIds.length;
  const title = destination
    ? t('transfers.draft.unfinishedTo', { name: getDestinationName(view, destination) })
    : t('transfers.draft.unfinishedTitle');
  return (
    <Sheet title={title} icon={CUSTODY_ACTION_ICONS.transfer} tone="warning" onClose={onClose}>
      <AppText>
        {t('transfers.draft.unfinishedMessage', { names: formatToolNames(t, view, toolIds) })}
      </AppText>
      {nextDestination && nextDestination.toId !== destination?.toId ? (
        <>
          <AppText variant="label">
            {t('transfers.draft.readdressQuestion', {
              count,
              name: getDestinationName(view, nextDestination),
            })}
          </AppText>
          <Grid>
            <Button
              variant="secondary"
              label={t('transfers.draft.include', { count })}
              onPress={onKeepTools}
            />
            <Button label={t('transfers.draft.exclude', { count })} onPress={onRemoveTools} />
          </Grid>
        </>
      ) : (
        <Grid>
          <Button variant="secondary" label={t('transfers.draft.replace')} onPress={onRemoveTools} />
          <Button label={t('transfers.draft.merge')} onPress={onKeepTools} />
        </Grid>
      )}
    </Sheet>
  );
}
