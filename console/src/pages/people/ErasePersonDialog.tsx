import { Checkbox } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/console/src/components/Dialog';
import { Notice } from '@/console/src/components/Notice';
import { useServices } from '@/console/src/hooks/useServices';
import { useErasureRequest } from '@/hooks/session/useErasure';

import type { PersonDialogProps } from './people';

export function ErasePersonDialog({ person, onClose }: PersonDialogProps) {
  const { t } = useTranslation();
  const isOnlyNameLeft = person.erasureScope !== null;
  const [erasesName, setErasesName] = useState(isOnlyNameLeft);
  const { sendRequest, isPending, errorText } = useErasureRequest(useServices().backend, 'erasePerson');
  return (
    <ConfirmDialog
      title={t('erasure.person.title', { name: person.displayName })}
      message={t(isOnlyNameLeft ? 'erasure.person.nameHint' : 'erasure.person.message')}
      confirmLabel={t('erasure.person.confirm')}
      isLoading={isPending}
      onConfirm={() => sendRequest({ personId: person.id, erasesName })}
      onClose={onClose}
    >
      {!isOnlyNameLeft && (
        <Checkbox
          label={t('erasure.person.erasesName')}
          description={t('erasure.person.nameHint')}
          checked={erasesName}
          onChange={(event) => setErasesName(event.currentTarget.checked)}
        />
      )}
      {errorText && <Notice tone="danger" text={errorText} />}
    </ConfirmDialog>
  );
}
