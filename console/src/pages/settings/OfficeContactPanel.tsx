import { Button, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Panel } from '@/console/src/components/Page';
import { TextField } from '@/console/src/forms/fields';
import { FormDialog } from '@/console/src/forms/FormDialog';
import { useDialog, type DialogProps } from '@/console/src/hooks/useDialog';
import { formatAddress, optionalAddressSchema } from '@/domain/people/addresses';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useCompany } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

const formSchema = z.object({ officeContact: optionalAddressSchema });

function OfficeContactDialog({ onClose }: DialogProps) {
  const { t } = useTranslation();
  const company = useCompany();
  const [updateCompany] = useOperation('updateCompany');
  const prepareEdit = useRecordEdit('companies', company);
  const form = useValidatedForm(formSchema, { officeContact: formatAddress(company.officeContact ?? '') });
  return (
    <FormDialog
      title={t('settings.changeOfficeContact')}
      form={form}
      onSave={async (values, options) => {
        const edit = prepareEdit(values, options.onFailure);
        return edit && updateCompany(edit, options);
      }}
      onClose={onClose}
    >
      <Text>{t('settings.officeContactHint')}</Text>
      <TextField
        control={form.control}
        name="officeContact"
        label={t('fieldNames.officeContact')}
        autoFocus
      />
    </FormDialog>
  );
}

export function OfficeContactPanel() {
  const { t } = useTranslation();
  const { officeContact } = useCompany();
  const [dialog, openDialog] = useDialog();
  return (
    <>
      <Panel
        title={t('fieldNames.officeContact')}
        description={officeContact ? formatAddress(officeContact) : t('settings.officeContactHint')}
        actions={
          <Button variant="default" onClick={() => openDialog((props) => <OfficeContactDialog {...props} />)}>
            {t('settings.changeOfficeContact')}
          </Button>
        }
      />
      {dialog}
    </>
  );
}
