import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { Column } from '@/components/layout/Stack';
import { tones } from '@/components/theme/tokens';
import type { SkippedTool } from '@/domain/custody/scannedTools';
import { createFailure, type ErrorCode } from '@/domain/operations/errors';
import { formatFailure } from '@/lib/formatMessages';

export function SkipReason({ subject, errorCode }: { subject: string; errorCode: ErrorCode }) {
  const { t } = useTranslation();
  return (
    <Column gap="none">
      <AppText variant="captionStrong">{subject}</AppText>
      <AppText variant="caption" color={tones.warning.text}>
        {formatFailure(t, createFailure(errorCode))}
      </AppText>
    </Column>
  );
}

/** Names the tools of scanned kits that were left out, each with its reason, until the user dismisses it. */
export function SkippedToolsNotice({
  skippedTools,
  onDismiss,
}: {
  skippedTools: SkippedTool[];
  onDismiss(): void;
}) {
  const { t } = useTranslation();
  if (skippedTools.length === 0) return null;
  return (
    <Notice tone="warning" title={t('transfers.batch.refused', { count: skippedTools.length })}>
      {skippedTools.map(({ tool, errorCode }) => (
        <SkipReason key={tool.id} subject={`${tool.name} · ${tool.assetNo}`} errorCode={errorCode} />
      ))}
      <Button variant="secondary" isCompact label={t('transfers.batch.dismiss')} onPress={onDismiss} />
    </Notice>
  );
}
