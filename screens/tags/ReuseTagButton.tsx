import Nfc from 'lucide-react-native/icons/nfc';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import type { Failure } from '@/domain/operations/errors';
import type { Tool } from '@/domain/tools/types';
import { useSyncStatus } from '@/hooks/data/useSyncClient';

interface ReuseTagButtonProps {
  failure: Failure;
  tool: Tool;
  shouldLock: boolean;
  onConfirm(replacedCode: string): unknown;
}

/** Offers to replace the link for which `failure` refused a tag. Renders null for any other failure. */
export function ReuseTagButton({ failure, tool, shouldLock, onConfirm }: ReuseTagButtonProps) {
  const { t } = useTranslation();
  const { isOffline } = useSyncStatus();
  const [isConfirming, setIsConfirming] = useState(false);
  const { code, toolName, assetNo } = failure.params;
  // On an offline phone, an unknown link can be that of a tool that was registered since.
  const isReusable =
    failure.code === 'nfc_tag_in_use' || (failure.code === 'nfc_tag_link_unknown' && !isOffline);
  if (!isReusable) return null;
  const effects = [
    toolName ? t('nfc.reuseMessage', { toolName, assetNo }) : t('nfc.reuseUnknownMessage'),
    t(shouldLock ? 'nfc.confirmLockMessage' : 'nfc.reuseResult', { toolName: tool.name }),
  ];
  return (
    <>
      <Button variant="secondary" label={t('nfc.reuse')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          icon={Nfc}
          tone="warning"
          title={t('nfc.confirmReuse')}
          message={effects.join(' ')}
          confirmLabel={t(shouldLock ? 'nfc.writeAndLock' : 'tags.writeTag')}
          onConfirm={() => onConfirm(String(code))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
