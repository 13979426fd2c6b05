import { useState, type PropsWithChildren } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Disclosure } from '@/components/cards/Disclosure';
import { FormTextField } from '@/components/forms/TextField';
import { Column } from '@/components/layout/Stack';
import { spacing } from '@/components/theme/tokens';
import type { OfficeFormField, ToolForm } from '@/hooks/data/useToolForm';

interface CollapsibleFieldsProps extends Pick<ToolForm, 'form'> {
  hints: Partial<Record<string, string>>;
  title: string;
  summary: string;
  fields: readonly OfficeFormField[];
  hasChildValue?: boolean;
}

/** Optional fields, collapsed until one has a value. The children follow them. */
export function CollapsibleFields({
  form: { control },
  hints,
  title,
  summary,
  fields,
  hasChildValue = false,
  children,
}: PropsWithChildren<CollapsibleFieldsProps>) {
  const { t } = useTranslation();
  const [isToggledOpen, setIsToggledOpen] = useState<boolean>();
  const hasValue = useWatch({ control, name: fields }).some(Boolean) || hasChildValue;
  const { errors } = useFormState({ control });
  return (
    <Disclosure
      title={title}
      summary={summary}
      isOpen={fields.some((field) => errors[field]) || (isToggledOpen ?? hasValue)}
      onToggle={setIsToggledOpen}
    >
      <Column gap="gutter" style={styles.fields}>
        {fields.map((field) => (
          <FormTextField
            key={field}
            control={control}
            name={field}
            label={t(`fieldNames.${field}`)}
            isOptional
            hint={hints[field]}
            placeholder={field.endsWith('Date') ? t('toolRecord.datePlaceholder') : undefined}
            inputMode={field.endsWith('Cents') ? 'decimal' : 'text'}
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
