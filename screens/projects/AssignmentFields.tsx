import { xor } from 'es-toolkit';
import UserX from 'lucide-react-native/icons/user-x';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Choice } from '@/components/forms/Choice';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { SelectField } from '@/components/forms/SelectField';
import { Row } from '@/components/layout/Stack';
import type { TaskDetails } from '@/domain/projects/tasks';
import { useCompany } from '@/hooks/data/useRecords';

import { useAssigneeOptions } from './useAssignees';

/** Not a valid record ID, so it can never name a user. */
const UNASSIGNED_ID = '-';

/** The required certifications and the assignee, whose options show who lacks them. */
export function AssignmentFields({ control }: { control: Control<TaskDetails, unknown, TaskDetails> }) {
  const { t } = useTranslation();
  const { certificationTypes } = useCompany();
  const {
    field: { value: requiredTypes, onChange: setRequiredTypes },
    fieldState,
  } = useController({ control, name: 'requiredCertTypes' });
  const {
    field: { value: assigneeId, onChange: setAssigneeId },
  } = useController({ control, name: 'assigneeId' });
  const dueDate = useWatch({ control, name: 'dueDate' });
  const assigneeOptions = useAssigneeOptions({ requiredCertTypes: requiredTypes, dueDate });
  const offeredTypes = Array.from(new Set([...certificationTypes, ...requiredTypes]));
  return (
    <>
      {offeredTypes.length > 0 && (
        <FieldFrame label={t('tasks.requiredCertifications')} isOptional error={fieldState.error?.message}>
          <Row gap="sm" isWrapping role="group" aria-label={t('tasks.requiredCertifications')}>
            {offeredTypes.map((type) => (
              <Choice
                key={type}
                role="checkbox"
                layout="chip"
                option={{ id: type, label: type }}
                isSelected={requiredTypes.includes(type)}
                onPress={() => setRequiredTypes(xor(requiredTypes, [type]))}
              />
            ))}
          </Row>
        </FieldFrame>
      )}
      <SelectField
        label={t('tasks.assignee')}
        options={[{ id: UNASSIGNED_ID, label: t('tasks.unassigned'), icon: UserX }, ...assigneeOptions]}
        value={assigneeId ?? UNASSIGNED_ID}
        onChange={(id) => setAssigneeId(id === UNASSIGNED_ID ? null : id)}
      />
    </>
  );
}
