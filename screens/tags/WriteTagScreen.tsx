import { useIsFocused } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Nfc from 'lucide-react-native/icons/nfc';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/cards/Card';
import { DetailRow } from '@/components/cards/DetailRow';
import { SwitchRow } from '@/components/cards/MenuRow';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { formatLabelUrl, parseLabelUrl } from '@/domain/codes/labelCodes';
import { createEdit } from '@/domain/editedFields';
import type { Tool } from '@/domain/tools/types';
import { useRecord, useRecordView } from '@/hooks/data/useRecords';
import { useSyncClient } from '@/hooks/data/useSyncClient';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/screens/routes';
import { playFeedback } from '@/services/feedback/playFeedback';
import { writeToolLink, type TagWriteResult } from '@/services/nfc/writeToolLink';

import { RadioPrompt } from './BrandPanel';
import { NfcNotice } from './NfcNotice';
import { ReuseTagButton } from './ReuseTagButton';
import { useLinkHandler } from './useLinks';
import { useNfcAvailability, useNfcSession } from './useNfcSession';

const STEP_ICONS = {
  ready: Nfc,
  waiting: SmartphoneNfc,
  unlocked: Check,
  locked: Lock,
  unconfirmed: LockOpen,
};

function TagWriter({ tool, onDone }: { tool: Tool; onDone(): void }) {
  const { t } = useTranslation();
  const { linkHost, nfcTagClient } = useServices();
  const client = useSyncClient();
  const view = useRecordView();
  const isSupported = useNfcAvailability().data !== 'unsupported';
  const { isWaiting, failure, runSession, cancelSession } = useNfcSession();
  const [shouldLock, setShouldLock] = useState(false);
  const [isConfirmingLock, setIsConfirmingLock] = useState(false);
  const [result, setResult] = useState<TagWriteResult | null>(null);
  const step = isWaiting ? 'waiting' : (result?.lockState ?? 'ready');

  // Android opens the link of a tag that is still on the phone when a session ends, which would hide the outcome.
  useLinkHandler(
    useIsFocused() && step !== 'locked' && step !== 'unlocked',
    ({ url }) => parseLabelUrl(url) !== null,
  );

  async function writeTag(replacedCode?: string): Promise<void> {
    const url = formatLabelUrl(linkHost, 'tool', tool.qrCode);
    const request = { reader: view, toolId: tool.id, url, messageLength: nfcTagClient.getMessageLength(url) };
    await runSession(async (tag) => {
      const writeResult = await writeToolLink(tag, {
        ...request,
        shouldLock,
        replacedCode,
        expectedUid: result?.uid,
      });
      if (tool.nfcUid !== tag.uid)
        await client.submitOperation('bindNfcTag', {
          toolId: tool.id,
          ...createEdit({ nfcUid: tag.uid }, tool),
        });
      playFeedback('added');
      setResult(writeResult);
    });
  }

  const footer = (
    <>
      {step === 'ready' && (
        <Button
          icon={Nfc}
          label={t(failure ? 'common.tryAgain' : 'tags.writeTag')}
          onPress={() => (shouldLock ? setIsConfirmingLock(true) : writeTag())}
        />
      )}
      {step === 'waiting' && (
        <Button variant="secondary" label={t('common.cancel')} onPress={cancelSession} />
      )}
      {step === 'unconfirmed' && <Button icon={Lock} label={t('nfc.checkLock')} onPress={() => writeTag()} />}
      {result && !isWaiting && (
        <Button
          variant={step === 'unconfirmed' ? 'secondary' : 'primary'}
          label={t('common.done')}
          onPress={onDone}
        />
      )}
    </>
  );
  return (
    <Screen
      title={t('tags.writeTag')}
      subtitle={`${tool.assetNo} · ${tool.name}`}
      footer={isSupported && footer}
    >
      <NfcNotice failure={failure} />
      {failure && (
        <ReuseTagButton failure={failure} tool={tool} shouldLock={shouldLock} onConfirm={writeTag} />
      )}
      {isSupported && (
        <RadioPrompt
          icon={STEP_ICONS[step]}
          title={t(step === 'waiting' ? 'nfc.holdTag' : `nfc.steps.${step}.title`)}
          message={t(step === 'waiting' ? 'nfc.holdTagHint' : `nfc.steps.${step}.message`)}
        />
      )}
      {isSupported && step === 'ready' && (
        <>
          <RowGroup>
            <SwitchRow
              icon={Lock}
              label={t('nfc.lock')}
              detail={t('nfc.lockHint')}
              value={shouldLock}
              onChange={setShouldLock}
            />
          </RowGroup>
          {!!tool.nfcUid && <Notice tone="info" message={t('nfc.replacesTag')} />}
        </>
      )}
      {result && (
        <RowGroup>
          <DetailRow icon={Nfc} label={t('nfc.uid')} value={result.uid} />
        </RowGroup>
      )}
      {isConfirmingLock && (
        <ConfirmSheet
          icon={Lock}
          tone="warning"
          title={t('nfc.confirmLock')}
          message={t('nfc.confirmLockMessage', { toolName: tool.name })}
          confirmLabel={t('nfc.writeAndLock')}
          onConfirm={() => writeTag()}
          onClose={() => setIsConfirmingLock(false)}
        />
      )}
    </Screen>
  );
}

export function WriteTagScreen({ navigation, route }: ScreenProps<'WriteTag'>) {
  const { t } = useTranslation();
  const tool = useRecord('tools', route.params.toolId);
  if (!tool) return <MissingRecordScreen title={t('tags.writeTag')} />;
  return <TagWriter key={tool.id} tool={tool} onDone={() => navigation.goBack()} />;
}
