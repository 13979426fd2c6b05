import Nfc from 'lucide-react-native/icons/nfc';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { Sheet } from '@/components/sheets/Sheet';
import { OperationError } from '@/domain/operations/errors';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import type { IncomingLink } from '@/services/links/LinkDispatcher';
import { readTagUrl, type NfcTag } from '@/services/nfc/NfcTagClient';

import { RadioPrompt } from './BrandPanel';
import { NfcNotice } from './NfcNotice';
import { useNfcAvailability, useNfcSession } from './useNfcSession';

async function requireTagUrl(tag: NfcTag): Promise<string> {
  const url = await readTagUrl(tag);
  if (!url) throw new OperationError('nfc_tag_empty');
  return url;
}

interface NfcReadSheetProps {
  /** Runs after `onClose`. */
  onLink(link: IncomingLink): unknown;
  onClose(): void;
}

/** Reads one NFC tag inside the app. An iPhone cannot read one by itself while the camera is on. */
export function NfcReadSheet({ onLink, onClose }: NfcReadSheetProps) {
  const { t } = useTranslation();
  const { isWaiting, failure, runSession } = useNfcSession();
  const deliverUrl = useLatestCallback((url: string) => {
    onClose();
    onLink({ url, isImmediate: true });
  });
  const readTag = useLatestCallback(
    () => void runSession(requireTagUrl).then((url) => url && deliverUrl(url)),
  );
  useEffect(readTag, [readTag]);
  return (
    <Sheet title={t('nfc.read')} icon={Nfc} onClose={onClose}>
      <NfcNotice failure={failure} />
      {isWaiting ? (
        <RadioPrompt icon={SmartphoneNfc} title={t('nfc.holdTag')} message={t('nfc.holdTagHint')} />
      ) : (
        <Button variant="secondary" label={t('common.tryAgain')} onPress={readTag} />
      )}
    </Sheet>
  );
}

/** A header button that reads an NFC tag. Renders null on a phone without NFC. */
export function NfcReadButton({ onLink }: Pick<NfcReadSheetProps, 'onLink'>) {
  const { t } = useTranslation();
  const [isReading, setIsReading] = useState(false);
  if (useNfcAvailability().data === 'unsupported') return null;
  return (
    <>
      <IconButton variant="onBrand" icon={Nfc} label={t('nfc.read')} onPress={() => setIsReading(true)} />
      {isReading && <NfcReadSheet onLink={onLink} onClose={() => setIsReading(false)} />}
    </>
  );
}
