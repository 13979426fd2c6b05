import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { FormTextField } from '@/components/forms/TextField';
import { AppText } from '@/components/layout/AppText';
import { Sheet } from '@/components/sheets/Sheet';
import { COMPANY_RESTORATION_DAYS } from '@/domain/erasure/companyDeletion';
import { companyDeletionFormSchema } from '@/domain/erasure/requests';
import { useCompany } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { useErasureRequest } from '@/hooks/session/useErasure';
import { useServices } from '@/hooks/useServices';

import { CompanyDeletionNotice } from './CompanyDeletionNotice';

function CompanyDeletionForm() {
  const { t } = useTranslation();
  const { name } = useCompany();
  const { sendRequest, isPending, errorText } = useErasureRequest(useServices().backend, 'deleteCompany');
  const { control, handleSubmit } = useValidatedForm(companyDeletionFormSchema, { companyName: '' });
  return (
    <>
      <AppText>{t('erasure.company.hint', { days: COMPANY_RESTORATION_DAYS })}</AppText>
      <FormTextField
        control={control}
        name="companyName"
        label={t('erasure.company.nameLabel', { companyName: name })}
        error={errorText}
      />
      <Button
        variant="danger"
        label={t('erasure.company.action')}
        isLoading={isPending}
        onPress={handleSubmit(sendRequest)}
      />
    </>
  );
}

/** What the last manager is offered instead of the deletion of their account. */
export function DeleteCompanySheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { deletionDueAt } = useCompany();
  return (
    <Sheet icon={Trash} tone="danger" title={t('erasure.company.action')} onClose={onClose}>
      <Notice tone="info" message={t('erasure.account.lastManager')} />
      {deletionDueAt === null ? <CompanyDeletionForm /> : <CompanyDeletionNotice />}
    </Sheet>
  );
}
