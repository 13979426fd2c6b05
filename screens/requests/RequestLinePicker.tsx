import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/sheets/PickerSheet';
import { sortByText } from '@/domain/text';
import { useRecordList } from '@/hooks/data/useRecords';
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
  const tools = useRecordList('tools');
  const options = useMemo(() => {
    const categories = Array.from(new Set(tools.map((tool) => tool.category))).filter(Boolean);
    return sortByText(categories, String).map((category) => ({ id: category, label: category }));
  }, [tools]);
  return <PickerSheet {...pickerProps} title={t('requests.addTools')} options={options} />;
}
