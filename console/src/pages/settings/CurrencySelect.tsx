import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchSelect } from '@/console/src/forms/SearchSelect';
import { createEdit } from '@/domain/editedFields';
import { useOperation } from '@/hooks/data/useOperation';
import { useCompany } from '@/hooks/data/useRecords';

export function CurrencySelect() {
  const { t } = useTranslation();
  const company = useCompany();
  const [updateCompany] = useOperation('updateCompany');
  const options = useMemo(() => {
    const names = new Intl.DisplayNames(t('time.locale'), { type: 'currency' });
    return Intl.supportedValuesOf('currency').map((code) => ({
      value: code,
      label: `${code} · ${names.of(code)}`,
    }));
  }, [t]);
  return (
    <SearchSelect
      label={t('fieldNames.currency')}
      description={t('toolRecord.currencyHint')}
      data={options}
      value={company.currency}
      maw={420}
      onChange={(currency) =>
        currency &&
        updateCompany(createEdit({ currency }, company), { successText: t('console.common.saved') })
      }
    />
  );
}
