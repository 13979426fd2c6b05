import { useTranslation } from 'react-i18next';

import { AddButton } from '@/console/src/components/actionButtons';
import { Page } from '@/console/src/components/Page';
import { useDialog } from '@/console/src/hooks/useDialog';
import { useRecordList } from '@/hooks/data/useRecords';

import { BinDialog } from './BinDialog';
import { BinTable } from './BinTable';

export function BinsPage() {
  const { t } = useTranslation();
  const [dialog, openDialog] = useDialog();
  const addBin = () => openDialog((props) => <BinDialog {...props} />);
  const title = t('console.sections.bins');
  return (
    <Page title={title} actions={<AddButton label={t('console.bins.add')} onClick={addBin} />}>
      <BinTable label={title} bins={useRecordList('bins')} />
      {dialog}
    </Page>
  );
}
