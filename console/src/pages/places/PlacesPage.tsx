import { useTranslation } from 'react-i18next';

import { AddButton } from '@/console/src/components/actionButtons';
import { Page } from '@/console/src/components/Page';
import { useDialog } from '@/console/src/hooks/useDialog';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useRecordList } from '@/hooks/data/useRecords';

import { PlaceDialog } from './PlaceDialog';
import { PlaceTable } from './PlaceTable';

export function PlacesPage() {
  const { t } = useTranslation();
  const canCreate = useCanSubmit('createPlace');
  const [dialog, openDialog] = useDialog();
  const addPlace = () => openDialog((props) => <PlaceDialog {...props} />);
  const title = t('console.sections.places');
  return (
    <Page
      title={title}
      actions={canCreate && <AddButton label={t('console.places.add')} onClick={addPlace} />}
    >
      <PlaceTable label={title} places={useRecordList('places')} />
      {dialog}
    </Page>
  );
}
