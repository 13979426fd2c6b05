import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CheckboxField } from '@/console/src/forms/fields';
import { FormDialog, type SaveOptions } from '@/console/src/forms/FormDialog';
import { personSchema } from '@/domain/people/addPerson';
import { canChangeAdminFlag } from '@/domain/people/administrators';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

import type { PersonDialogProps } from './people';
import { RoleField } from './RoleField';
import { SideEffectsNotice } from './SideEffectsNotice';

const roleSchema = personSchema.pick({ role: true }).extend({ isAdmin: z.boolean() });

export function RoleDialog({ person, onClose }: PersonDialogProps) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const [changeRole] = useOperation('changeRole');
  const prepareEdit = useRecordEdit('users', person);
  const showsAdminFlag = useRecordSelector((view) => canChangeAdminFlag(view, currentUser, person));
  const form = useValidatedForm(roleSchema, pick(person, ['role', 'isAdmin']));
  const { control } = form;
  const role = useWatch({ control, name: 'role' });

  async function saveRole(values: z.output<typeof roleSchema>, options: SaveOptions) {
    const edit = prepareEdit(values, options.onFailure);
    return edit && changeRole({ userId: person.id, ...edit }, options);
  }

  return (
    <FormDialog
      title={t('console.people.roleTitle', { name: person.displayName })}
      form={form}
      onClose={onClose}
      onSave={saveRole}
    >
      <RoleField control={control} name="role" />
      {showsAdminFlag && (
        <CheckboxField
          control={control}
          name="isAdmin"
          label={t('console.people.admin')}
          description={t('console.people.adminHint')}
        />
      )}
      <SideEffectsNotice user={person} changes={{ role }} />
    </FormDialog>
  );
}
