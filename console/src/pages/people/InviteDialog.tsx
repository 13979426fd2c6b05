import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { SelectField, TextField } from '@/console/src/forms/fields';
import { FormDialog, type SaveOptions } from '@/console/src/forms/FormDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { useStoredLocale } from '@/console/src/hooks/useStoredState';
import { createRandomCode } from '@/console/src/randomCodes';
import { personSchema } from '@/domain/people/addPerson';
import { formatAddress, listAddresses } from '@/domain/people/addresses';
import { LOCALES } from '@/domain/people/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

import { RoleField } from './RoleField';

const inviteSchema = personSchema.omit({ badgeCode: true, sendsInvite: true });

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
  const hasAddress = useWatch({ control, name: ['email', 'phone'] }).some((address) => address?.trim());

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
      submitLabel={t(hasAddress ? 'console.people.sendInvite' : 'signatures.addWithoutInvite')}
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
