import { useTranslation } from 'react-i18next';

import { LOCALES, type Locale } from '@/domain/people/types';
import { useAppDispatch } from '@/hooks/useInterfaceStore';
import { useLocale } from '@/hooks/useLocale';
import { setLocale } from '@/redux/slices/preferencesSlice';

import { ChoiceGroup } from './Choice';

export function LanguageChoice({ onChange }: { onChange?(locale: Locale): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  return (
    <ChoiceGroup
      layout="chip"
      label={t('languages.label')}
      options={LOCALES.map((id) => ({ id, label: t(`languages.${id}`) }))}
      value={locale}
      onChange={(id) => {
        dispatch(setLocale(id));
        onChange?.(id);
      }}
    />
  );
}
