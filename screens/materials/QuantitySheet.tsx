import PackageOpen from 'lucide-react-native/icons/package-open';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { FormQuantityField } from '@/components/forms/QuantityField';
import { Sheet } from '@/components/sheets/Sheet';
import type { Quantity } from '@/domain/materials/types';
import { formatNumberInput } from '@/domain/numberFormat';
import { useRecord } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

interface QuantitySheetProps {
  itemId: string;
  subtitle?: string;
  notice?: string;
  label: string;
  schema: z.ZodType<Quantity, string>;
  initialQty: Quantity | undefined;
  onSave(qty: Quantity): unknown;
  onClose(): void;
}

/** Asks for one quantity of an item. */
export function QuantitySheet({
  itemId,
  notice,
  label,
  schema,
  initialQty,
  onSave,
  ...sheetProps
}: QuantitySheetProps) {
  const { t } = useTranslation();
  const item = useRecord('items', itemId);
  const { control, handleSubmit } = useValidatedForm(z.object({ qty: schema }), {
    qty: initialQty === undefined ? '' : formatNumberInput(initialQty),
  });
  return (
    <Sheet {...sheetProps} icon={PackageOpen} title={item?.name ?? label}>
      {!!notice && <Notice tone="info" message={notice} />}
      <FormQuantityField control={control} name="qty" label={label} unit={item?.unit} />
      <Button label={t('common.save')} onPress={handleSubmit(({ qty }) => onSave(qty))} />
    </Sheet>
  );
}
