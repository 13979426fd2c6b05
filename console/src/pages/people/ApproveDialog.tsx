import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Notice } from '@/console/src/components/Notice';
import { SelectField } from '@/console/src/forms/fields';
import { FormDialog } from '@/console/src/forms/FormDialog';
import { personSchema } from '@/domain/people/addPerson';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser, useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useCurrentMinute } from '@/hooks/interface/useToday';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

import { matchApplicant } from './matchApplicant';
import type { PersonDialogProps } from './people';
import { RoleField } from './RoleField';
import { SideEffectsNotice } from './SideEffectsNotice';

const NEW_PERSON_VALUE = 'new';
const approvalSchema = personSchema.pick({ role: true }).extend({ recordId: z.string().min(1) });

export function ApproveDialog({ person, onClose }: PersonDialogProps) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const now = useCurrentMinute();
  const [approveUser] = useOperation('approveUser');
  const { candidates, exactMatch, hasPartialMatch } = useRecordSelector((view) =>
    matchApplicant(view, currentUser, person, now),
  );
  // A partial match preselects nothing, so that the office has to choose.
  const form = useValidatedForm(approvalSchema, {
    role: (exactMatch ?? person).role,
    recordId: exactMatch?.id ?? (hasPartialMatch ? '' : NEW_PERSON_VALUE),
  });
  const { control } = form;
  const [recordId, role] = useWatch({ control, name: ['recordId', 'role'] });
  const existingPerson = candidates.find(({ id }) => id === recordId);
  const hasJoined = !!useRecord('userContacts', existingPerson?.id)?.joinedAt;
  return (
    <FormDialog
      title={t('console.people.approveTitle', { name: person.displayName })}
      submitLabel={t('console.people.approve')}
      form={form}
      onClose={onClose}
      onSave={(_values, options) =>
        approveUser(
          { userId: person.id, role, existingUserId: recordId === NEW_PERSON_VALUE ? null : recordId },
          options,
        )
      }
    >
      {candidates.length > 0 && (
        <SelectField
          control={control}
          name="recordId"
          label={t('console.people.approveAs')}
          description={t('console.people.approveAsHint')}
          data={[
            { value: NEW_PERSON_VALUE, label: t('console.people.newPerson') },
            ...candidates.map(({ id, displayName, state }) => ({
              value: id,
              label: `${displayName} · ${t(`console.people.states.${state}`)}`,
            })),
          ]}
        />
      )}
      <RoleField control={control} name="role" />
      {existingPerson && hasJoined && (
        <Notice
          tone="warning"
          text={t('console.people.effects.existingRecord', { name: existingPerson.displayName })}
        />
      )}
      {existingPerson?.status === 'active' && <SideEffectsNotice user={existingPerson} changes={{ role }} />}
    </FormDialog>
  );
}
