import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Sheet } from '@/components/sheets/Sheet';
import type { MoveAction } from '@/domain/custody/custodyActions';
import type { MovePlan } from '@/domain/custody/movePlans';
import { formatNameList } from '@/lib/formatNameList';
import { CUSTODY_ACTION_ICONS } from '@/screens/transfers/custodyIcons';
import { SkipReason } from '@/screens/transfers/SkippedToolsNotice';

interface MovePlanSheetProps {
  action: MoveAction;
  plan: MovePlan;
  onConfirm(): void;
  onClose(): void;
}

/** Names whom an action takes tools from, the transfers that it cancels, and the tools that cannot go. */
export function MovePlanSheet({ action, plan, onConfirm, onClose }: MovePlanSheetProps) {
  const { t } = useTranslation();
  const { readyTools, skippedGroups, holders, cancelledLineCount } = plan;
  const sheetProps = { icon: CUSTODY_ACTION_ICONS[action], tone: 'warning', onClose } as const;
  const skippedCount = skippedGroups.flatMap((group) => group.tools).length;
  const skippedNotice = skippedCount > 0 && (
    <Notice tone="warning" title={t('toolSelection.skipped', { count: skippedCount })}>
      {skippedGroups.map(({ errorCode, tools }) => (
        <SkipReason
          key={errorCode}
          subject={formatNameList(
            t,
            tools.map((tool) => `${tool.name} · ${tool.assetNo}`),
          )}
          errorCode={errorCode}
        />
      ))}
    </Notice>
  );
  if (readyTools.length === 0)
    return (
      <Sheet {...sheetProps} title={t('toolSelection.noneReady')}>
        {skippedNotice}
        <Button variant="secondary" label={t('transfers.batch.dismiss')} onPress={onClose} />
      </Sheet>
    );
  const names = formatNameList(
    t,
    holders.map((holder) => holder.displayName),
  );
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t(`toolSelection.questions.${action}`, { count: readyTools.length })}
      confirmLabel={t(action === 'transfer' ? 'toolSelection.continue' : `transfers.actions.${action}`)}
      onConfirm={onConfirm}
    >
      {holders.length > 0 && <AppText>{t('toolSelection.takesFrom', { names })}</AppText>}
      {cancelledLineCount > 0 && (
        <AppText>{t('toolSelection.cancelsTransfers', { count: cancelledLineCount })}</AppText>
      )}
      {skippedNotice}
    </ConfirmSheet>
  );
}
