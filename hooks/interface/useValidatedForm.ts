import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

/** A refinement selects a string under `validation` with `params: { messageKey }`. */
function translateIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  const defaultValue = t('validation.invalid');
  if (issue.code === 'custom')
    return t(`validation.${String(issue.params?.messageKey)}`, { defaultValue, replace: issue.params });
  if (issue.input === null || issue.input === undefined || issue.input === '')
    return t('validation.required');
  if (issue.code === 'too_small' && issue.origin === 'array') return t('validation.required');
  if (issue.code === 'too_big' && issue.origin === 'string')
    return t('validation.tooLong', { maximum: issue.maximum });
  return issue.code === 'invalid_format' && issue.format === 'email' ? t('validation.email') : defaultValue;
}

/** Returns a React Hook Form instance that validates with a domain schema and translates its messages. */
export function useValidatedForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  const { t } = useTranslation();
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => translateIssue(t, issue) }),
  });
}
