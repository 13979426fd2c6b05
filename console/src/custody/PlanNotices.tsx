import { compact, sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/console/src/components/Notice';
import type { MovePlan } from '@/domain/custody/movePlans';
import { createFailure } from '@/domain/operations/errors';
import { useRecordView } from '@/hooks/data/useRecords';
import { formatFailure } from '@/lib/formatMessages';
import { formatNameList } from '@/lib/formatNameList';

import { formatToolList } from './formatToolList';

/** Names whom `plan` takes tools from and the transfers that it cancels, followed by `furtherText`. */
export function MoveEffectsNotice({ plan, furtherText }: { plan: MovePlan; furtherText?: string }) {
  const { t } = useTranslation();
  const { holders, cancelledLineCount: count } = plan;
  const holderNames = holders.map((holder) => holder.displayName);
  const text = compact([
    holders.length > 0 && t('toolSelection.takesFrom', { names: formatNameList(t, holderNames) }),
    count > 0 && t('toolSelection.cancelsTransfers', { count }),
    furtherText,
  ]).join('\n');
  return text && <Notice tone="info" text={text} />;
}

export function SkippedGroupsNotice({ plan: { skippedGroups } }: { plan: MovePlan }) {
  const { t } = useTranslation();
  const view = useRecordView();
  const count = sumBy(skippedGroups, ({ tools }) => tools.length);
  const groupTexts = skippedGroups.map(({ errorCode, tools }) => {
    const failure = createFailure(errorCode, { toolName: tools[0]?.name ?? '' });
    return `${formatToolList(t, view, tools)}: ${formatFailure(t, failure)}`;
  });
  return (
    count > 0 && (
      <Notice tone="warning" text={[t('console.custody.skipped', { count }), ...groupTexts].join('\n• ')} />
    )
  );
}
