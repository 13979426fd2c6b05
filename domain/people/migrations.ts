import { defineMigration } from '@/domain/records/defineMigration';

/** Format 1 records a first sign-in only in `userContacts`, which phones cannot read. */
export const markUsersWithoutSignIn = defineMigration({
  collection: 'userContacts',
  migrateRecord(transaction, { id, joinedAt }) {
    if (joinedAt === null && transaction.getRecord('users', id)?.hasSignedIn)
      transaction.updateRecord('users', id, { hasSignedIn: false });
  },
});
