import { Button, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/console/src/components/Dialog';
import { Panel } from '@/console/src/components/Page';
import { useDialog, type DialogProps } from '@/console/src/hooks/useDialog';
import { useServices } from '@/console/src/hooks/useServices';
import { AddressStep, CodeStep } from '@/console/src/session/codeForms';
import { describeSentCode } from '@/hooks/session/useCodeFlow';
import { useOwnAddresses, useOwnAddressFlow } from '@/hooks/session/useOwnAddresses';

function OwnAddressDialog({ onClose }: DialogProps) {
  const { t } = useTranslation();
  const flow = useOwnAddressFlow(useServices().backend, onClose);
  return (
    <Dialog title={t('ownAddress.title')} onClose={onClose}>
      <Text>{flow.sentRequest ? describeSentCode(t, flow.sentRequest) : t('ownAddress.hint')}</Text>
      {flow.sentRequest ? (
        <CodeStep flow={flow} submitLabel={t('ownAddress.confirm')} />
      ) : (
        <AddressStep flow={flow} type="ownAddress" />
      )}
    </Dialog>
  );
}

export function OwnAddressPanel() {
  const { t } = useTranslation();
  const { addresses, errorText } = useOwnAddresses(useServices().backend);
  const [dialog, openDialog] = useDialog();
  return (
    <>
      <Panel
        title={t('ownAddress.title')}
        description={addresses?.join(' · ') ?? errorText}
        actions={
          <Button variant="default" onClick={() => openDialog((props) => <OwnAddressDialog {...props} />)}>
            {t('ownAddress.change')}
          </Button>
        }
      />
      {dialog}
    </>
  );
}
