import { useState, type PropsWithChildren } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Disclosure } from '@/components/cards/Disclosure';
import { FormTextField } from '@/components/forms/TextField';
import { Column } from '@/components/layout/Stack';
import { spacing } from '@/components/theme/tokens';
import { PURCHASE_FORM_FIELDS, type ToolForm } from '@/hooks/data/useToolForm';

interface PurchaseFieldsProps extends Pick<ToolForm, 'form'> {
  hints: Partial<Record<string, string>>;
  hasReceipt: boolean;
}

/** The office's fields, folded away until they have a value. The children follow them. */
export function PurchaseFields({
  form: { control },
  hints,
  hasReceipt,
  children,
}: PropsWithChildren<PurchaseFieldsProps>) {
  const { t } = useTranslation();
  const [isToggledOpen, setIsToggledOpen] = useState<boolean>();
  const hasValue = useWatch({ control, name: PURCHASE_FORM_FIELDS }).some(Boolean) || hasReceipt;
  const { errors } = useFormState({ control });
  return (
    <Disclosure
      title={t('toolRecord.purchase')}
      summary={t('toolRecord.officeOnly')}
      isOpen={PURCHASE_FORM_FIELDS.some((field) => errors[field]) || (isToggledOpen ?? hasValue)}
      onToggle={setIsToggledOpen}
    >
      <Column gap="gutter" style={styles.fields}>
        {PURCHASE_FORM_FIELDS.map((field) => (
          <FormTextField
            key={field}
            control={control}
            name={field}
            label={t(`fieldNames.${field}`)}
            isOptional
            hint={hints[field]}
            placeholder={field.endsWith('Date') ? t('toolRecord.datePlaceholder') : undefined}
            inputMode={field === 'costCents' ? 'decimal' : 'text'}
            autoCorrect={false}
            onFocus={() => setIsToggledOpen(true)}
          />
        ))}
        {children}
      </Column>
    </Disclosure>
  );
}

const styles = StyleSheet.create({ fields: { padding: spacing.gutter, paddingTop: spacing.sm } });
