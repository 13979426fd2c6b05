import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/sheets/PickerSheet';
import { listRequestableCategories } from '@/domain/requests/requestRules';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useItemOptions } from '@/screens/materials/useItems';

interface LinePickerProps {
  onSelect(id: string): void;
  onClose(): void;
}

export function ItemPicker(pickerProps: LinePickerProps) {
  const { t } = useTranslation();
  const options = useItemOptions();
  return <PickerSheet {...pickerProps} title={t('requests.addMaterial')} options={options} />;
}

export function CategoryPicker(pickerProps: LinePickerProps) {
  const { t } = useTranslation();
  const categories = useRecordSelector(listRequestableCategories);
  const options = useMemo(() => categories.map((name) => ({ id: name, label: name })), [categories]);
  return <PickerSheet {...pickerProps} title={t('requests.addTools')} options={options} />;
}
