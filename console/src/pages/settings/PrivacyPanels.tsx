import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/console/src/components/Dialog';
import { Notice } from '@/console/src/components/Notice';
import { Panel } from '@/console/src/components/Page';
import { TextField } from '@/console/src/forms/fields';
import { useDialog, type DialogProps } from '@/console/src/hooks/useDialog';
import { useServices } from '@/console/src/hooks/useServices';
import { canDeleteCompany, COMPANY_RESTORATION_DAYS } from '@/domain/erasure/companyDeletion';
import { companyDeletionFormSchema } from '@/domain/erasure/requests';
import { formatPrivacyPath } from '@/domain/links/privacyLinks';
import { useCompany, useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { useErasureRequest, useIsLastManager } from '@/hooks/session/useErasure';

import { DeleteAccountDialog } from './DeleteAccountDialog';

function DeleteCompanyDialog({ onClose }: DialogProps) {
  const { t } = useTranslation();
  const { name } = useCompany();
  const { sendRequest, isPending, errorText } = useErasureRequest(useServices().backend, 'deleteCompany');
  const form = useValidatedForm(companyDeletionFormSchema, { companyName: '' });
  return (
    <ConfirmDialog
      title={t('erasure.company.action')}
      message={t('erasure.company.hint', { days: COMPANY_RESTORATION_DAYS })}
      confirmLabel={t('erasure.company.action')}
      isLoading={isPending}
      onConfirm={async () => (await form.trigger()) && sendRequest(form.getValues())}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="companyName"
        label={t('erasure.company.nameLabel', { companyName: name })}
      />
      {errorText && <Notice tone="danger" text={errorText} />}
    </ConfirmDialog>
  );
}

export function PrivacyPanels() {
  const { t, i18n } = useTranslation();
  const user = useCurrentUser();
  const { isDemo, deletionDueAt } = useCompany();
  const isLastManager = useIsLastManager();
  const isCompanyDeletable = useRecordSelector((view) => canDeleteCompany(view, user));
  const [dialog, openDialog] = useDialog();
  return (
    <>
      <Panel
        title={t('privacy.title')}
        actions={
          <Button
            variant="default"
            component="a"
            href={formatPrivacyPath('privacy', i18n.language)}
            target="_blank"
          >
            {t('privacy.sections.stored.title')}
          </Button>
        }
      />
      {!isDemo && (
        <Panel
          title={t('erasure.account.action')}
          description={t(isLastManager ? 'erasure.account.lastManager' : 'erasure.account.hint')}
          actions={
            !isLastManager && (
              <Button
                color="danger"
                onClick={() => openDialog((props) => <DeleteAccountDialog {...props} />)}
              >
                {t('erasure.account.action')}
              </Button>
            )
          }
        />
      )}
      {!isDemo && isCompanyDeletable && deletionDueAt === null && (
        <Panel
          title={t('erasure.company.action')}
          description={t('erasure.company.hint', { days: COMPANY_RESTORATION_DAYS })}
          actions={
            <Button color="danger" onClick={() => openDialog((props) => <DeleteCompanyDialog {...props} />)}>
              {t('erasure.company.action')}
            </Button>
          }
        />
      )}
      {dialog}
    </>
  );
}
