import { Button, Switch } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { Panel } from '@/console/src/components/Page';
import { useDialog, type DialogProps } from '@/console/src/hooks/useDialog';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useCompany } from '@/hooks/data/useRecords';

import { CurrencySelect } from './CurrencySelect';
import { NameDialog } from './NameDialog';
import { WeekendSwitch } from './WeekendSwitch';

function CompanyNameDialog({ onClose }: DialogProps) {
  const { t } = useTranslation();
  const company = useCompany();
  const [updateCompany] = useOperation('updateCompany');
  const prepareEdit = useRecordEdit('companies', company);
  return (
    <NameDialog
      title={t('console.settings.rename')}
      label={t('console.settings.companyName')}
      initialName={company.name}
      onSave={async (values, options) => {
        const edit = prepareEdit(values, options.onFailure);
        return edit && updateCompany(edit, options);
      }}
      onClose={onClose}
    />
  );
}

export function CompanyPanel() {
  const { t } = useTranslation();
  const company = useCompany();
  const [updateCompany] = useOperation('updateCompany');
  const [dialog, openDialog] = useDialog();
  const editName = () => openDialog((props) => <CompanyNameDialog {...props} />);
  return (
    <Panel
      title={t('console.settings.company')}
      description={company.name}
      actions={
        <Button variant="default" onClick={editName}>
          {t('console.settings.rename')}
        </Button>
      }
    >
      <Switch
        size="md"
        label={t('console.settings.locationCapture')}
        description={t('console.settings.locationCaptureHint')}
        checked={company.locationCaptureEnabled}
        onChange={(event) =>
          updateCompany(
            { locationCaptureEnabled: event.currentTarget.checked },
            { successText: t('console.common.saved') },
          )
        }
      />
      <WeekendSwitch />
      <CurrencySelect />
      {dialog}
    </Panel>
  );
}
