import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/console/src/forms/fields';
import { ROLES, type Role } from '@/domain/roles';

export function RoleField<Input extends FieldValues, Output>(props: {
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
