import { useTranslation } from 'react-i18next';

import { usePlaceOptions } from '@/components/forms/usePlaceOptions';
import { PickerSheet } from '@/components/sheets/PickerSheet';

interface WarehousePickerSheetProps {
  selectedId?: string;
  onSelect(placeId: string): void;
  onClose(): void;
}

/** Picks a warehouse or one of its areas. */
export function WarehousePickerSheet(pickerProps: WarehousePickerSheetProps) {
  const { t } = useTranslation();
  return (
    <PickerSheet
      {...pickerProps}
      title={t('transfers.chooseWarehouse')}
      options={usePlaceOptions('warehouse')}
    />
  );
}
