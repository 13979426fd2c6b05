import { useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Locale } from '@/domain/people/types';
import { i18n } from '@/lib/i18n';

/** Shows `children` and their sheets in `locale`, for someone other than the phone's user. */
export function LocaleProvider({ locale, children }: PropsWithChildren<{ locale: Locale }>) {
  const instance = useMemo(() => i18n.cloneInstance({ lng: locale }), [locale]);
  return <I18nextProvider i18n={instance}>{children}</I18nextProvider>;
}
