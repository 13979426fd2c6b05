import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/layout/AppText';
import { Column } from '@/components/layout/Stack';
import { colors } from '@/components/theme/tokens';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** Puts the label above a control, and its error or hint below it. */
export function FieldFrame({ label, isOptional, hint, error, children }: PropsWithChildren<FieldProps>) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <AppText variant="captionStrong">{isOptional ? t('common.optionalLabel', { label }) : label}</AppText>
      {children}
      {!!error && (
        <AppText variant="captionStrong" role="alert" color={colors.danger}>
          {error}
        </AppText>
      )}
      {!error && !!hint && <AppText variant="caption">{hint}</AppText>}
    </Column>
  );
}
