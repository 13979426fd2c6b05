import { difference, intersection, sum } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/forms/Button';
import { FormQuantityField } from '@/components/forms/QuantityField';
import { Sheet } from '@/components/sheets/Sheet';
import {
  listPoolChoices,
  type CounterDirection,
  type CounterList,
  type DirectedGroup,
} from '@/domain/counter/counterList';
import { MAX_TRANSFER_LINE_COUNT } from '@/domain/custody/custodyState';
import { getToolLocationName } from '@/domain/custody/destinations';
import { quantityTextSchema } from '@/domain/materials/quantity';
import type { Pool } from '@/domain/pools/types';
import { useRecordView } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

interface PoolQuantitiesSheetProps {
  pool: Pool;
  userId: string;
  list: CounterList;
  onDirectionChange(keys: string[], direction: CounterDirection | null): void;
  onClose(): void;
}

/** Asks at once how many units come in and how many go out, because one label stands for both. */
export function PoolQuantitiesSheet({
  pool,
  userId,
  list,
  onDirectionChange,
  onClose,
}: PoolQuantitiesSheetProps) {
  const { t } = useTranslation();
  const view = useRecordView();
  const [choices] = useState(() => listPoolChoices(view, pool.id, userId));
  const mapChoices = <Value,>(getValue: (choice: DirectedGroup) => Value) =>
    Object.fromEntries(choices.map((choice, index) => [`quantity${index}`, getValue(choice)]));
  const { control, handleSubmit, setError } = useValidatedForm(
    z.object(
      mapChoices(({ keys: { length: maximum } }) =>
        quantityTextSchema.refine(
          (quantity) => Number.isInteger(quantity) && quantity <= maximum,
          t('pools.outOfRange', { minimum: 0, maximum }),
        ),
      ),
    ),
    mapChoices(({ keys, direction }) =>
      String(intersection(list[direction], keys).length || Number(choices.length === 1)),
    ),
  );

  function updateList(quantities: Record<string, number>): void {
    const otherKeys = difference(
      [...list.in, ...list.out],
      choices.flatMap(({ keys }) => keys),
    );
    if (otherKeys.length + sum(Object.values(quantities)) > MAX_TRANSFER_LINE_COUNT)
      return setError(`quantity${choices.length - 1}`, { message: t('errors.transfer_full') });
    choices.forEach(({ keys, direction }, index) => {
      onDirectionChange(keys, null);
      onDirectionChange(keys.slice(0, quantities[`quantity${index}`]), direction);
    });
    onClose();
  }

  return (
    <Sheet title={t('pools.howMany')} subtitle={pool.name} onClose={onClose}>
      {choices.map(({ id, tool, keys, direction }, index) => (
        <FormQuantityField
          key={id}
          control={control}
          name={`quantity${index}`}
          label={`${t(`counter.sections.${direction}`)} · ${getToolLocationName(view, tool)}`}
          unit={t('pools.maximum', { maximum: keys.length })}
        />
      ))}
      <Button label={t('counter.updateList')} onPress={handleSubmit(updateList)} />
    </Sheet>
  );
}
