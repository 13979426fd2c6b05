import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusPill } from '@/components/cards/StatusPill';
import { ToolListCard, ToolStatusPill } from '@/components/cards/ToolListCard';
import { Button } from '@/components/forms/Button';
import { Touchable } from '@/components/layout/Touchable';
import { colors } from '@/components/theme/tokens';
import type { ReviewAction } from '@/domain/counts/review';
import type { Tool } from '@/domain/tools/types';

import { REVIEW_ACTION_ICONS } from './useReviewActions';

interface ReviewCardProps {
  tool: Tool;
  action: ReviewAction | undefined;
  /** Whether the tool's custody has changed since the count. */
  hasChanged: boolean;
  /** Undefined when the tool is the only one with an action. */
  isSelected: boolean | undefined;
  onToggle(): void;
  onAction(action: ReviewAction): void;
}

/** One difference of a submitted count, with what the user can do about it. */
export function ReviewCard({ tool, action, hasChanged, isSelected, onToggle, onAction }: ReviewCardProps) {
  const { t } = useTranslation();
  const toolLabel = `${tool.name}, ${tool.assetNo}`;
  const CheckboxIcon = isSelected ? SquareCheck : Square;
  return (
    <ToolListCard
      tool={tool}
      isSelected={!!action && isSelected}
      pills={
        hasChanged ? (
          <>
            {tool.status !== 'damaged' && <ToolStatusPill status={tool.status} />}
            <StatusPill tone="neutral" label={t('counts.review.changed')} />
          </>
        ) : undefined
      }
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
