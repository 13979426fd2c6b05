import { useTranslation } from 'react-i18next';

import { SelectField, TextField } from '@/console/src/forms/fields';
import { FormDialog, type SaveOptions } from '@/console/src/forms/FormDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { usePlaceOptions } from '@/console/src/hooks/useRecordOptions';
import { projectDetailsSchema } from '@/domain/projects/projects';
import type { Project } from '@/domain/projects/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

const NEW_JOBSITE_ID = 'new';

export function ProjectDialog({ project, onClose }: DialogProps & { project?: Project }) {
  const { t } = useTranslation();
  const jobsites = [
    { value: NEW_JOBSITE_ID, label: t('console.projects.newJobsite') },
    ...usePlaceOptions('jobsite'),
  ];
  const [createPlace] = useOperation('createPlace');
  const [createProject] = useOperation('createProject');
  const [updateProject] = useOperation('updateProject');
  const prepareEdit = useRecordEdit('projects', project);
  const form = useValidatedForm(
    projectDetailsSchema,
    project ?? { name: '', jobsitePlaceId: NEW_JOBSITE_ID },
  );

  async function saveProject({ name, jobsitePlaceId: chosenId }: Omit<Project, 'id'>, options: SaveOptions) {
    // A new jobsite has a project of its name.
    if (!project && chosenId === NEW_JOBSITE_ID) return createPlace({ name, type: 'jobsite' }, options);
    const jobsitePlaceId =
      chosenId === NEW_JOBSITE_ID
        ? (
            await createPlace({ name, type: 'jobsite' }, { onFailure: options.onFailure })
          )?.listWrittenRecords('places')[0]?.id
        : chosenId;
    if (!jobsitePlaceId) return null;
    // Saving again after a conflict must not create the jobsite twice.
    form.setValue('jobsitePlaceId', jobsitePlaceId);
    if (!project) return createProject({ name, jobsitePlaceId }, options);
    const edit = prepareEdit({ name, jobsitePlaceId }, options.onFailure);
    return edit && updateProject({ projectId: project.id, ...edit }, options);
  }

  return (
    <FormDialog
      title={t(project ? 'console.projects.edit' : 'console.projects.add')}
      form={form}
      onClose={onClose}
      onSave={saveProject}
    >
      <TextField control={form.control} name="name" label={t('console.fields.name')} autoFocus />
      <SelectField
        control={form.control}
        name="jobsitePlaceId"
        label={t('placeTypes.jobsite')}
        data={jobsites}
      />
    </FormDialog>
  );
}
