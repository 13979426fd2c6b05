import { compact } from 'es-toolkit';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/cards/IconTile';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { toCounterDestination, type CounterDirection, type CounterEntry } from '@/domain/counter/counterList';
import { getDestinationName } from '@/domain/custody/destinations';
import { createFailure } from '@/domain/operations/errors';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { formatFailure } from '@/lib/formatMessages';
import { WarnedToolRow } from '@/screens/warnings/WarnedToolRow';

import { DIRECTION_APPEARANCES } from './directionAppearances';

interface CounterEntryCardProps {
  entry: CounterEntry;
  /** The person at the counter. */
  userId: string | null;
  /** Null removes the entry. */
  onDirectionChange(direction: CounterDirection | null): void;
  onReportFound(): void;
}

export function CounterEntryCard({ entry, userId, onDirectionChange, onReportFound }: CounterEntryCardProps) {
  const { t } = useTranslation();
  const { tool, direction, errorCode, holder, cancelledLine, isReversible } = entry;
  const receiverName = useRecordSelector((view) => cancelledLine && getDestinationName(view, cancelledLine));
  const reversedDirection = direction === 'in' ? 'out' : 'in';
  const message = errorCode
    ? formatFailure(t, createFailure(errorCode))
    : compact([
        userId && holder && t('counter.heldBy', { name: holder.displayName }),
        receiverName && t('transfers.checkInCancelsTransfer', { name: receiverName }),
        !userId && direction === 'out' && t('counter.needsBadge'),
      ]).join(' ');
  return (
    <WarnedToolRow
      destination={direction === 'out' && !errorCode ? toCounterDestination(userId) : undefined}
      tool={tool}
      quantity={entry.tools.length}
      leading={<IconTile {...DIRECTION_APPEARANCES[direction]} {...(errorCode && { tone: 'neutral' })} />}
      pills={null}
      trailing={
        <IconButton
          variant="plain"
          icon={X}
          label={t('transfers.batch.remove', { name: tool.name })}
          onPress={() => onDirectionChange(null)}
        />
      }
      footer={
        (message !== '' || isReversible) && (
          <>
            {message !== '' && <Notice tone={errorCode ? 'danger' : 'warning'} message={message} />}
            {tool.status === 'missing' && (
              <Button
                variant="secondary"
                isCompact
                label={t('operations.reportFound')}
                onPress={onReportFound}
              />
            )}
            {isReversible && (
              <Button
                variant="secondary"
                isCompact
                icon={DIRECTION_APPEARANCES[reversedDirection].icon}
                label={t(`counter.reverse.${direction}`)}
                accessibilityLabel={`${t(`counter.reverse.${direction}`)}: ${tool.name}`}
                onPress={() => onDirectionChange(reversedDirection)}
              />
            )}
          </>
        )
      }
    />
  );
}
