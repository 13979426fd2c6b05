import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { UnitCountForm, type UnitCountLimits } from '@/components/forms/UnitCountForm';
import { POOL_ICON } from '@/components/theme/icons';
import { useRecord } from '@/hooks/data/useRecords';

import { Sheet } from './Sheet';

export type UnitCountAction = 'add' | 'check' | 'count' | 'accept' | 'reject' | 'cancel' | 'undo';

interface UnitCountQuestionProps extends UnitCountLimits {
  action: UnitCountAction;
  label?: string;
  hint?: string;
  onConfirm(quantity: number): unknown;
}

/** The stepper above the one button that names `action` and the number. */
export function UnitCountQuestion({ action, onConfirm, ...formProps }: UnitCountQuestionProps) {
  const { t } = useTranslation();
  return (
    <UnitCountForm
      {...formProps}
      renderActions={(quantity) => (
        <Button
          variant={action === 'reject' || action === 'cancel' ? 'danger' : 'primary'}
          label={t(`pools.confirm.${action}`, { quantity: quantity ?? '' }).trim()}
          isDisabled={quantity === null}
          onPress={() => quantity !== null && onConfirm(quantity)}
        />
      )}
    />
  );
}

/** Asks for a number of a pool's units. `onConfirm` runs after `onClose`. */
export function UnitCountSheet({
  poolId,
  onConfirm,
  onClose,
  ...questionProps
}: UnitCountQuestionProps & { poolId: string; onClose(): void }) {
  const pool = useRecord('pools', poolId);

  function confirmQuantity(quantity: number): void {
    onClose();
    void onConfirm(quantity);
  }

  return (
    <Sheet title={pool?.name ?? ''} icon={POOL_ICON} onClose={onClose}>
      <UnitCountQuestion {...questionProps} onConfirm={confirmQuantity} />
    </Sheet>
  );
}
