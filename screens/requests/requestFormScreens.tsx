import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordView } from '@/hooks/data/useRecords';
import type { ScreenProps } from '@/screens/routes';

import { RequestForm } from './RequestForm';

export function NewRequestScreen() {
  const { t } = useTranslation();
  const [submitRequest, isSubmitting] = useOperation('submitRequest');
  return (
    <RequestForm
      isSubmitting={isSubmitting}
      onSave={(details) => submitRequest(details, { successText: t('requests.submitted') })}
    />
  );
}

export function EditRequestScreen({ route }: ScreenProps<'EditRequest'>) {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const view = useRecordView();
  const [seenRequest] = useState(() => view.getRecord('equipmentRequests', requestId));
  const [updateRequest, isSubmitting] = useOperation('updateRequest');
  if (!seenRequest) return <MissingRecordScreen title={t('operations.updateRequest')} />;
  return (
    <RequestForm
      request={seenRequest}
      isSubmitting={isSubmitting}
      onSave={(details) =>
        updateRequest(
          { requestId, seenEditCount: seenRequest.editCount, ...details },
          { successText: t('requests.saved') },
        )
      }
    />
  );
}
