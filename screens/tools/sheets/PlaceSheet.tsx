import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { SelectField } from '@/components/forms/SelectField';
import { usePlaceOptions } from '@/components/forms/usePlaceOptions';
import { Sheet, type SheetProps } from '@/components/sheets/Sheet';

interface PlaceSheetProps extends SheetProps {
  label: string;
  defaultPlaceId: string | null;
  /** Offered even if it is a repair shop. */
  includedPlaceId?: string | null;
  onConfirm(placeId: string): unknown;
}

/** Confirms an action that needs a place. Its button repeats the title. */
export function PlaceSheet({
  label,
  defaultPlaceId,
  includedPlaceId,
  onConfirm,
  ...sheetProps
}: PlaceSheetProps) {
  const { t } = useTranslation();
  const options = [
    ...usePlaceOptions(),
    ...usePlaceOptions('repair_shop').filter(({ id }) => id === includedPlaceId),
  ];
  const [placeId, setPlaceId] = useState(defaultPlaceId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  return (
    <Sheet {...sheetProps}>
      <SelectField
        label={label}
        options={options}
        value={placeId}
        error={isSubmitted && !placeId ? t('validation.required') : undefined}
        onChange={setPlaceId}
      />
      <Button
        label={sheetProps.title}
        onPress={() => (placeId ? onConfirm(placeId) : setIsSubmitted(true))}
      />
    </Sheet>
  );
}
