import { Stack, Text } from '@mantine/core';
import { orderBy, pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { Notice } from '@/console/src/components/Notice';
import { TextField } from '@/console/src/forms/fields';
import { FormDialog, type SaveOptions } from '@/console/src/forms/FormDialog';
import { personSchema } from '@/domain/people/addPerson';
import { contactSchema, formatAddress, listNewAddresses } from '@/domain/people/addresses';
import { canChangeAddresses } from '@/domain/people/administrators';
import type { AddressChange } from '@/domain/people/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useCurrentUser, useRecord, useRecordQuery, useRecordSelector } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { formatDateTime } from '@/lib/formatTime';

import type { PersonDialogProps } from './people';
import { UndeliveredInviteNotice } from './UndeliveredInviteNotice';

const profileSchema = personSchema.pick({ displayName: true, email: true, phone: true });

function AddressChangeRow({ change }: { change: AddressChange }) {
  const { t } = useTranslation();
  const [previousAddresses, addresses] = [change.previousAddresses, change.addresses].map(
    (values) => values.map(formatAddress).join(', ') || t('auth.addressEmail.noAddress'),
  );
  const actorName = useRecord('users', change.changedByUserId)?.displayName;
  return (
    <div>
      <Text size="sm" style={{ overflowWrap: 'anywhere' }}>{`${previousAddresses} → ${addresses}`}</Text>
      <Text size="xs" c="dimmed">{`${actorName} · ${formatDateTime(t, change.at)}`}</Text>
    </div>
  );
}

function AddressHistory({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const changes = orderBy(useRecordQuery('addressChanges', 'userId', userId), ['at'], ['desc']);
  if (changes.length === 0) return null;
  return (
    <Stack gap="xs">
      <Text size="sm" fw={600}>
        {t('console.people.addressHistory')}
      </Text>
      {changes.map((change) => (
        <AddressChangeRow key={change.id} change={change} />
      ))}
    </Stack>
  );
}

export function ProfileDialog({ person, onClose }: PersonDialogProps) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const [renameUser] = useOperation('renameUser');
  const [changeAddresses] = useOperation('changeAddresses');
  const prepareUserEdit = useRecordEdit('users', person);
  const prepareContactEdit = useRecordEdit('userContacts', person);
  const userId = person.id;
  const hasJoined = !!useRecord('userContacts', userId)?.joinedAt;
  const showsAddresses = useRecordSelector((view) => canChangeAddresses(view, currentUser, person));
  const form = useValidatedForm(profileSchema, {
    ...pick(person, ['displayName', 'email']),
    phone: person.phone && formatAddress(person.phone),
  });
  const { control } = form;
  const { dirtyFields } = form.formState;
  const typedAddresses = contactSchema.safeParse(useWatch({ control })).data ?? person;
  const attachesAddress = hasJoined && listNewAddresses(typedAddresses, person).length > 0;

  async function saveProfile(
    { displayName, ...addresses }: z.output<typeof profileSchema>,
    options: SaveOptions,
  ) {
    const { onFailure } = options;
    const userEdit = prepareUserEdit({ displayName }, onFailure);
    const contactEdit = userEdit && prepareContactEdit(addresses, onFailure);
    if (!userEdit || !contactEdit) return null;
    if (addresses.email === person.email && addresses.phone === person.phone)
      return renameUser({ userId, ...userEdit }, options);
    const submission = await changeAddresses({ userId, ...contactEdit }, options);
    return (
      submission && (displayName === person.displayName || renameUser({ userId, ...userEdit }, { onFailure }))
    );
  }

  return (
    <FormDialog title={t('console.people.editProfile')} form={form} onClose={onClose} onSave={saveProfile}>
      <TextField control={control} name="displayName" label={t('console.fields.name')} autoFocus />
      {showsAddresses ? (
        <>
          <TextField control={control} name="email" label={t('console.fields.email')} inputMode="email" />
          <TextField
            control={control}
            name="phone"
            label={t('console.fields.phone')}
            description={t('console.people.addressHint')}
            inputMode="tel"
          />
        </>
      ) : (
        <Notice tone="neutral" text={t('errors.admin_required')} />
      )}
      <UndeliveredInviteNotice userId={userId} hasUnsavedAddress={dirtyFields.email || dirtyFields.phone} />
      {attachesAddress && (
        <Notice
          tone="warning"
          text={
            userId === currentUser.id
              ? t('errors.own_address')
              : t('console.people.effects.newAddress', { name: person.displayName })
          }
        />
      )}
      <AddressHistory userId={userId} />
    </FormDialog>
  );
}
