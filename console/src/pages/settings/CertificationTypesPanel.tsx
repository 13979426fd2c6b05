import { Button, CloseButton, Group, Paper, Text } from '@mantine/core';
import { without } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/console/src/components/Dialog';
import { Panel } from '@/console/src/components/Page';
import { useDialog } from '@/console/src/hooks/useDialog';
import { createEdit } from '@/domain/editedFields';
import { useOperation } from '@/hooks/data/useOperation';
import { useCompany } from '@/hooks/data/useRecords';

import { NameDialog } from './NameDialog';

export function CertificationTypesPanel() {
  const { t } = useTranslation();
  const company = useCompany();
  const types = company.certificationTypes;
  const createTypesEdit = (certificationTypes: string[]) => createEdit({ certificationTypes }, company);
  const [updateCompany] = useOperation('updateCompany');
  const [dialog, openDialog] = useDialog();
  const addType = () =>
    openDialog((props) => (
      <NameDialog
        title={t('console.settings.addType')}
        label={t('console.fields.name')}
        onSave={({ name }, options) => updateCompany(createTypesEdit([...types, name]), options)}
        {...props}
      />
    ));
  const confirmRemoval = (name: string) =>
    openDialog((props) => (
      <ConfirmDialog
        title={t('console.settings.removeType', { name })}
        message={t('console.settings.removeTypeHint')}
        confirmLabel={t('common.remove')}
        onConfirm={() => updateCompany(createTypesEdit(without(types, name)))}
        {...props}
      />
    ));
  return (
    <Panel
      title={t('console.settings.certificationTypes')}
      description={t('console.settings.certificationTypesHint')}
      actions={
        <Button variant="default" onClick={addType}>
          {t('console.settings.addType')}
        </Button>
      }
    >
      <Group gap="xs">
        {types.map((name) => (
          <Paper key={name} withBorder radius="xl" pl="md" pr={4} py={4}>
            <Group gap={4} wrap="nowrap">
              <Text size="sm" fw={600}>
                {name}
              </Text>
              <CloseButton
                radius="xl"
                size="lg"
                aria-label={t('console.settings.removeType', { name })}
                onClick={() => confirmRemoval(name)}
              />
            </Group>
          </Paper>
        ))}
      </Group>
      {dialog}
    </Panel>
  );
}
