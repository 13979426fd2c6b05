import { toNameKey } from '@/console/src/import/rows/placePaths';
import type { ToolRow } from '@/console/src/import/rows/toolRows';
import { getContact } from '@/domain/people/contacts';
import type { User } from '@/domain/people/types';
import type { RecordSource } from '@/domain/records/RecordStore';
import { canHoldTools } from '@/domain/roles';

import { groupByKey } from './groupByKey';

export type ListHolders = (row: ToolRow) => User[];

/** Returns a function that lists the people who can hold tools and have a row's email or name, also "Last, First". */
export function createHolderLookup(source: RecordSource): ListHolders {
  const users = source.listRecords('users').filter(canHoldTools);
  const usersByEmail = groupByKey(users, (user) => getContact(source, user.id).email);
  const usersByName = groupByKey(users, (user) => toNameKey(user.displayName));
  return ({ holderEmail, holderName }) => {
    const nameKey = toNameKey(holderName ?? '');
    return (
      usersByEmail.get(holderEmail ?? nameKey) ??
      usersByName.get(nameKey) ??
      usersByName.get(nameKey.split(/, ?/).reverse().join(' ')) ??
      []
    );
  };
}
