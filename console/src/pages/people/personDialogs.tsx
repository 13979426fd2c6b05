import { pick } from 'es-toolkit';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CheckboxField, SelectField, TextField } from '@/console/src/forms/fields';
import { FormDialog, type SaveOptions } from '@/console/src/forms/FormDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { useStoredLocale } from '@/console/src/hooks/useStoredState';
import { createRandomCode } from '@/console/src/randomCodes';
import { personSchema } from '@/domain/people/addPerson';
import { formatAddress, listAddresses } from '@/domain/people/addresses';
import { LOCALES } from '@/domain/people/types';
import { canGrantAdmin } from '@/domain/people/userOperations';
import { ROLES, type Role } from '@/domain/roles';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

import type { Person } from './people';

type PersonDialogProps = DialogProps & { person: Person };

const inviteSchema = personSchema.omit({ badgeCode: true, sendsInvite: true });
const profileSchema = personSchema.pick({ displayName: true, email: true, phone: true });
const roleSchema = personSchema.pick({ role: true }).extend({ isAdmin: z.boolean() });

function RoleField<Input extends FieldValues, Output>(props: {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}) {
  const { t } = useTranslation();
  const role: Role = useWatch(props);
  return (
    <SelectField
      {...props}
      label={t('console.fields.role')}
      description={t(`console.people.roleHints.${role}`)}
      data={ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
    />
  );
}

export function InviteDialog({ onClose }: DialogProps) {
  const { t } = useTranslation();
  const [locale] = useStoredLocale();
  const [invitePerson] = useOperation('invitePerson');
  const form = useValidatedForm(inviteSchema, {
    displayName: '',
    email: '',
    phone: '',
    role: 'crew',
    locale,
  });
  const { control } = form;

  function sendInvite(person: z.output<typeof inviteSchema>, { onFailure }: SaveOptions) {
    const [address] = listAddresses(person).map(formatAddress);
    const successText = address
      ? t('console.people.inviteSent', { address })
      : t('console.people.addedWithoutInvite');
    return invitePerson({ ...person, badgeCode: createRandomCode() }, { successText, onFailure });
  }

  return (
    <FormDialog
      title={t('console.people.invite')}
      submitLabel={t('console.people.sendInvite')}
      form={form}
      onClose={onClose}
      onSave={sendInvite}
    >
      <TextField control={control} name="displayName" label={t('console.fields.name')} autoFocus />
      <TextField control={control} name="email" label={t('console.fields.email')} inputMode="email" />
      <TextField
        control={control}
        name="phone"
        label={t('console.fields.phone')}
        description={t('console.people.inviteHint')}
        inputMode="tel"
      />
      <RoleField control={control} name="role" />
      <SelectField
        control={control}
        name="locale"
        label={t('languages.label')}
        data={LOCALES.map((value) => ({ value, label: t(`languages.${value}`) }))}
      />
    </FormDialog>
  );
}

export function ProfileDialog({ person, onClose }: PersonDialogProps) {
  const { t } = useTranslation();
  const [renameUser] = useOperation('renameUser');
  const [changeAddresses] = useOperation('changeAddresses');
  const form = useValidatedForm(profileSchema, {
    ...pick(person, ['displayName', 'email']),
    phone: person.phone && formatAddress(person.phone),
  });

  async function saveProfile(
    { displayName, email, phone }: z.output<typeof profileSchema>,
    options: SaveOptions,
  ) {
    const userId = person.id;
    const hasNewAddress = email !== person.email || phone !== person.phone;
    if (hasNewAddress && !(await changeAddresses({ userId, email, phone }, { onFailure: options.onFailure })))
      return null;
    return renameUser({ userId, displayName }, options);
  }

  return (
    <FormDialog title={t('console.people.editProfile')} form={form} onClose={onClose} onSave={saveProfile}>
      <TextField control={form.control} name="displayName" label={t('console.fields.name')} autoFocus />
      <TextField control={form.control} name="email" label={t('console.fields.email')} inputMode="email" />
      <TextField
        control={form.control}
        name="phone"
        label={t('console.fields.phone')}
        description={t('console.people.addressHint')}
        inputMode="tel"
      />
    </FormDialog>
  );
}

/** Changes the role of an active person, or approves a pending one with a role. */
export function RoleDialog({ person, onClose }: PersonDialogProps) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const [approveUser] = useOperation('approveUser');
  const [changeRole] = useOperation('changeRole');
  const form = useValidatedForm(roleSchema, pick(person, ['role', 'isAdmin']));
  const { id: userId, displayName: name } = person;
  const isPending = person.status === 'pending';
  return (
    <FormDialog
      title={t(isPending ? 'console.people.approveTitle' : 'console.people.roleTitle', { name })}
      submitLabel={isPending ? t('console.people.approve') : undefined}
      form={form}
      onClose={onClose}
      onSave={({ role, isAdmin }, options) =>
        isPending ? approveUser({ userId, role }, options) : changeRole({ userId, role, isAdmin }, options)
      }
    >
      <RoleField control={form.control} name="role" />
      {!isPending && canGrantAdmin(currentUser, person) && (
        <CheckboxField
          control={form.control}
          name="isAdmin"
          label={t('console.people.admin')}
          description={t('console.people.adminHint')}
        />
      )}
    </FormDialog>
  );
}
