import { useTranslation } from 'react-i18next';

import { formatLabelUrl } from '@/domain/codes/labelCodes';
import { listSampleLabels } from '@/domain/demo/sampleLabels';

import { useCurrentUser, useRecordSelector } from './data/useRecords';
import { useServices } from './useServices';

export function useSampleLabels() {
  const { t } = useTranslation();
  const { linkHost } = useServices();
  const user = useCurrentUser();
  return useRecordSelector((view) => listSampleLabels(view, user)).map(
    ({ id, type, code, name, locationName }) => ({
      id,
      type,
      label: name,
      detail: [t(`demo.labelTypes.${type}`), locationName].filter(Boolean).join(' · '),
      url: formatLabelUrl(linkHost, type, code),
    }),
  );
}
