import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Eye from 'lucide-react-native/icons/eye';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ListCardProps } from '@/components/cards/ListCard';
import { StatusPill } from '@/components/cards/StatusPill';
import { ToolGroupRow } from '@/components/cards/ToolGroupRow';
import { ToolStatusPill } from '@/components/cards/ToolListCard';
import { Button } from '@/components/forms/Button';
import { Touchable } from '@/components/layout/Touchable';
import { colors } from '@/components/theme/tokens';
import { wasSeenElsewhereSinceCount, type ReviewAction } from '@/domain/counts/review';
import type { ToolCount } from '@/domain/counts/types';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { hasChangedSinceCount, wasSeenSinceCount } from '@/domain/tools/countEvidence';
import { getDisplayStatus } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { REVIEW_ACTION_ICONS } from './useReviewActions';

interface ReviewCardProps {
  count: ToolCount;
  group: 'missing' | 'unexpected';
  tool: Tool;
  quantity: number;
  action: ReviewAction | undefined;
  /** Undefined when the tool is the only one with an action. */
  isSelected: boolean | undefined;
  onToggle(): void;
  onAction(action: ReviewAction): void;
}

/** One difference of a submitted count, with what the user can do about it. */
export function ReviewCard({
  count,
  group,
  tool,
  quantity,
  action,
  isSelected,
  onToggle,
  onAction,
}: ReviewCardProps) {
  const { t } = useTranslation();
  const placeName = useRecordSelector((view) => getPlaceLabel(view, tool.lastSeenPlaceId));
  const status = useRecordSelector((view) => getDisplayStatus(view, tool));
  const toolLabel = tool.poolId
    ? t('pools.unitCount', { quantity, name: tool.name })
    : `${tool.name}, ${tool.assetNo}`;
  const CheckboxIcon = isSelected ? SquareCheck : Square;

  function getAppearance(): Partial<ListCardProps> {
    if (hasChangedSinceCount(count, tool)) {
      const statusPill = status !== 'damaged' && <ToolStatusPill status={status} />;
      return {
        pills: (
          <>
            {statusPill}
            <StatusPill tone="neutral" label={t('counts.review.changed')} />
          </>
        ),
      };
    }
    if (group === 'missing' ? wasSeenSinceCount(count, tool) : wasSeenElsewhereSinceCount(count, tool))
      return {
        pills: <StatusPill tone="success" icon={Eye} label={t('counts.review.seenSince', { placeName })} />,
      };
    if (group === 'unexpected') return { tone: 'warning' };
    const isDetectable = count.method === 'ble' && tool.bleTagId !== null;
    const label = t(isDetectable ? 'counts.review.notHeard' : 'counts.review.notScanned');
    return {
      tone: 'danger',
      pills: <StatusPill tone="neutral" icon={isDetectable ? Bluetooth : ScanLine} label={label} />,
    };
  }

  return (
    <ToolGroupRow
      tool={tool}
      quantity={quantity}
      isSelected={!!action && isSelected}
      {...getAppearance()}
      trailing={
        action &&
        isSelected !== undefined && (
          <Touchable
            role="checkbox"
            aria-checked={isSelected}
            aria-label={toolLabel}
            onPress={onToggle}
            style={styles.checkbox}
          >
            <CheckboxIcon size={28} color={isSelected ? colors.brand : colors.inputBorder} />
          </Touchable>
        )
      }
      footer={
        action && (
          <Button
            variant="secondary"
            isCompact
            icon={REVIEW_ACTION_ICONS[action]}
            label={t(`counts.review.${action}.label`)}
            accessibilityLabel={`${t(`counts.review.${action}.label`)}: ${toolLabel}`}
            onPress={() => onAction(action)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ checkbox: { alignItems: 'center', justifyContent: 'center' } });
