import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/sheets/PickerSheet';
import { PLACE_ICONS } from '@/components/theme/icons';
import { sortByText } from '@/domain/text';
import { useRecordQuery } from '@/hooks/data/useRecords';

export function useJobsites() {
  return useRecordQuery('places', 'type', 'jobsite');
}

interface JobSheetProps {
  jobsitePlaceId: string | null;
  onSelect(jobsitePlaceId: string | null): void;
  onClose(): void;
}

export function JobSheet({ jobsitePlaceId, onSelect, onClose }: JobSheetProps) {
  const { t } = useTranslation();
  const noJobOption = { id: 'none', label: t('loans.noJob') };
  const jobOptions = sortByText(useJobsites(), (place) => place.name).map(({ id, name }) => ({
    id,
    label: name,
    icon: PLACE_ICONS.jobsite,
  }));
  return (
    <PickerSheet
      title={t('loans.chooseJob')}
      options={[noJobOption, ...jobOptions]}
      selectedId={jobsitePlaceId ?? noJobOption.id}
      onSelect={(id) => onSelect(id === noJobOption.id ? null : id)}
      onClose={onClose}
    />
  );
}
