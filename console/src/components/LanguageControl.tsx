import { SegmentedControl } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { useStoredLocale } from '@/console/src/hooks/useStoredState';
import { LOCALES, type Locale } from '@/domain/people/types';

export function LanguageControl({ onChange }: { onChange?(locale: Locale): void }) {
  const { t } = useTranslation();
  const [locale, setLocale] = useStoredLocale();
  return (
    <SegmentedControl
      aria-label={t('languages.label')}
      data={LOCALES.map((value) => ({ value, label: t(`languages.${value}`) }))}
      value={locale}
      onChange={(value) => {
        setLocale(value);
        onChange?.(value);
      }}
      w="fit-content"
    />
  );
}
