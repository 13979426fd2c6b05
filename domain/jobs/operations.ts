import { z } from 'zod';

import { isPlaceNameTaken, updatePlace } from '@/domain/company/places';
import type { OperationContext } from '@/domain/operations/context';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { ensureJobProject, listJobProjects } from '@/domain/places/jobProjects';
import { createProject, updateProject } from '@/domain/projects/projects';
import { countOpenTasks } from '@/domain/projects/taskRules';
import { listDependents } from '@/domain/removal/dependents';
import { removeRecord } from '@/domain/removal/removeRecord';
import { isUnusedDefaultProject } from '@/domain/removal/unusedProjects';
import { idSchema } from '@/domain/schemas';

/** A project that someone puts on a jobsite replaces the default one, unless that is in use. */
function removeReplacedProject(context: OperationContext, placeId: string): void {
  const projects = listJobProjects(context, placeId);
  const unusedProject =
    projects.length > 1 && projects.find((project) => isUnusedDefaultProject(context, project));
  if (unusedProject) removeRecord(context, 'projects', unusedProject.id);
}

/** The sheet goes to the archive with its recent tasks, from where a manager or a late operation restores it. */
const deletePlanSheet = defineOperation({
  schema: z.object({ sheetId: idSchema }),
  roles: ['manager'],
  listReads: ({ sheetId }) => toRecordKeys('planSheets', [sheetId]),
  applyPayload(context, { sheetId }) {
    const openTaskCount = countOpenTasks(context, sheetId);
    if (openTaskCount > 0) throw new OperationError('sheet_has_open_tasks', { openTaskCount });
    removeRecord(context, 'planSheets', sheetId, { reason: 'archived' });
  },
});

/** Extends the operations on places and projects, so that a jobsite and its project stay one job. */
export const jobOperations = {
  deletePlanSheet,

  createProject: defineOperation({
    ...createProject,
    applyPayload(context, payload) {
      createProject.applyPayload(context, payload);
      removeReplacedProject(context, payload.jobsitePlaceId);
    },
  }),

  updateProject: defineOperation({
    ...updateProject,
    applyPayload(context, payload) {
      const previous = context.requireRecord('projects', payload.projectId);
      updateProject.applyPayload(context, payload);
      const { name, jobsitePlaceId } = context.requireRecord('projects', payload.projectId);
      const place = context.requireRecord('places', jobsitePlaceId);
      if (place.id !== previous.jobsitePlaceId) {
        removeReplacedProject(context, place.id);
        ensureJobProject(context, previous.jobsitePlaceId);
      } else if (
        name !== previous.name &&
        place.name === previous.name &&
        listJobProjects(context, place.id).length === 1 &&
        !isPlaceNameTaken(context, { ...place, name }, place.id)
      ) {
        context.updateRecord('places', place.id, { name });
      }
    },
  }),

  updatePlace: defineOperation({
    ...updatePlace,
    applyPayload(context, payload) {
      const projects = listJobProjects(context, payload.placeId);
      const previous = context.requireRecord('places', payload.placeId);
      updatePlace.applyPayload(context, payload);
      const { id, name, type } = context.requireRecord('places', payload.placeId);
      for (const project of projects) {
        if (type !== previous.type && type !== 'jobsite') {
          const dependents = listDependents(context, { collection: 'projects', id: project.id }, context.now);
          if (dependents.length > 0) throw new OperationError('job_has_plans', { name: previous.name });
          removeRecord(context, 'projects', project.id, { reason: 'archived' });
        } else if (name !== previous.name && project.name === previous.name) {
          context.updateRecord('projects', project.id, { name });
        }
      }
      ensureJobProject(context, id);
    },
  }),
};
