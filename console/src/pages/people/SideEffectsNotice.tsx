import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/console/src/components/Notice';
import { getResponsibilities, listOpenTasks } from '@/domain/people/recovery';
import type { User } from '@/domain/people/types';
import type { RecordReader } from '@/domain/records/types';
import { canHoldTools, canWorkOnTasks } from '@/domain/roles';
import { useRecordSelector } from '@/hooks/data/useRecords';

function listCustodyEffects(
  t: TFunction,
  reader: RecordReader,
  { id, status, displayName: name }: User,
): string[] {
  const { places, incomingLines } = getResponsibilities(reader, id);
  const count = reader.queryRecords('tools', 'holderUserId', id).length;
  return compact([
    count > 0 &&
      (status === 'disabled'
        ? t('console.people.effects.heldTools', { count })
        : t('errors.user_holds_tools', { name, count })),
    incomingLines.length > 0 && t('console.people.effects.incomingTools', { count: incomingLines.length }),
    places.length > 0 &&
      t('console.people.effects.places', { names: places.map((place) => place.name).join(', ') }),
  ]);
}

/** Names what else happens when `changes` are applied to `user`. */
export function SideEffectsNotice({ user, changes }: { user: User; changes: Partial<User> }) {
  const { t } = useTranslation();
  const changedUser = { ...user, ...changes };
  const text = useRecordSelector((view) => {
    const effects =
      canHoldTools(user) && !canHoldTools(changedUser) ? listCustodyEffects(t, view, changedUser) : [];
    const count = canWorkOnTasks(changedUser) ? 0 : listOpenTasks(view, user.id).length;
    if (count > 0) effects.push(t('console.people.effects.openTasks', { count }));
    return effects.join('\n');
  });
  return text && <Notice tone="warning" text={text} />;
}
