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

/** Edits `project`, or adds a further one to the job at `jobsitePlaceId`. */
export function ProjectDialog({
  project,
  jobsitePlaceId,
  onClose,
}: DialogProps & { project?: Project; jobsitePlaceId: string }) {
  const { t } = useTranslation();
  const jobsites = usePlaceOptions('jobsite');
  const [createProject] = useOperation('createProject');
  const [updateProject] = useOperation('updateProject');
  const prepareEdit = useRecordEdit('projects', project);
  const form = useValidatedForm(projectDetailsSchema, project ?? { name: '', jobsitePlaceId });

  async function saveProject(fields: Omit<Project, 'id'>, options: SaveOptions) {
    if (!project) return createProject(fields, options);
    const edit = prepareEdit(fields, options.onFailure);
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
