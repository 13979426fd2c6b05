import { ALL_ROLES } from '@/tests/permissions/roleSets';
import { addPlanSheet, addProject, addTask, createTaskPayload } from '@/tests/support/fieldRecords';
import { addRevisedSheet, createRestorePayload } from '@/tests/support/planRecords';

const TASK_ROLES = ['crew', 'foreman'];
const MANAGER_ROW = { ownerRoles: ['manager'], nonOwnerRoles: ['manager'] };
const FOREMAN_ROW = { ownerRoles: ['foreman'], nonOwnerRoles: ['foreman'] };

/** The owner of a task is its assignee. */
function createAssigneeRow(payloadFields = {}, status = 'open') {
  return {
    ownerRoles: TASK_ROLES,
    nonOwnerRoles: ['foreman'],
    nonOwnerErrorCode: 'not_assignee',
    isAllowedInDemo: true,
    createPayload: (company, ownerId) => ({
      taskId: company.updateRecord('tasks', addTask(company).id, { assigneeId: ownerId, status }).id,
      ...payloadFields,
    }),
  };
}

export const createProject = {
  ...MANAGER_ROW,
  createPayload: (company) => ({
    name: 'Annex',
    jobsitePlaceId: company.addPlace({ id: company.createUuid(), type: 'jobsite', name: 'Annex' }).id,
  }),
};

export const updateProject = {
  ...MANAGER_ROW,
  createPayload: (company) => ({ projectId: addProject(company).id, name: 'Annex, phase 2' }),
};

export const createPlanSheet = {
  ...MANAGER_ROW,
  createPayload: (company) => ({
    projectId: addProject(company).id,
    title: 'Level 1',
    image: { photoId: 'photo', width: 800, height: 600 },
  }),
};

export const updatePlanSheet = {
  ...MANAGER_ROW,
  createPayload: (company) => ({ sheetId: addPlanSheet(company).id, title: 'Level 2' }),
};

export const deletePlanSheet = {
  ...MANAGER_ROW,
  createPayload: (company) => ({ sheetId: addPlanSheet(company).id }),
};

export const createTask = { ...FOREMAN_ROW, createPayload: (company) => createTaskPayload(company) };

export const updateTask = { ...createAssigneeRow({ assigneeId: 'crew-2' }), ...FOREMAN_ROW };

export const startTask = createAssigneeRow();

export const blockTask = createAssigneeRow({ reasonCode: 'no_access' });

export const completeTask = createAssigneeRow();

export const reopenTask = createAssigneeRow({}, 'done');

export const addTaskPhotos = { ...createAssigneeRow({ photoIds: ['photo'] }), isAllowedInDemo: false };

export const addComment = {
  ...createAssigneeRow({ body: 'Ready for inspection' }),
  nonOwnerRoles: TASK_ROLES,
  isAllowedInDemo: false,
};

export const restoreSheetRevision = {
  ...MANAGER_ROW,
  createPayload: (company) => createRestorePayload(addRevisedSheet(company)),
};

export const moveTaskPin = {
  ...createAssigneeRow({ pin: { x: 0.1, y: 0.2 }, seenPin: { x: 0.25, y: 0.5 } }),
  ...FOREMAN_ROW,
};

export const deleteTask = { ...createAssigneeRow(), ...FOREMAN_ROW };

export const restoreTask = {
  ...deleteTask,
  createPayload(company) {
    const taskId = addTask(company).id;
    company.runOperation('foreman', 'deleteTask', { taskId });
    return { taskId };
  },
};

/** The owner of a photo or a comment is its author, also after a change of role. */
export const removeTaskPhoto = {
  ownerRoles: ALL_ROLES,
  nonOwnerRoles: [],
  isAllowedInDemo: true,
  createPayload(company, userId) {
    const taskId = addTask(company).id;
    company.updateRecord('tasks', taskId, {
      photoUrls: [`media:/tasks/${taskId}/photo`],
      photoAuthors: [{ photoId: 'photo', userId }],
    });
    return { taskId, photoId: 'photo' };
  },
};

export const removeComment = {
  ownerRoles: ALL_ROLES,
  nonOwnerRoles: [],
  createPayload(company, userId) {
    const [{ id }] = company
      .runOperation('crew', 'addComment', { taskId: addTask(company).id, body: 'Wrong task' })
      .listRecords('comments');
    return { commentId: company.updateRecord('comments', id, { userId }).id };
  },
};
