import { addPlanSheet, addProject, addTask, createTaskPayload } from '@/tests/support/fieldRecords';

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
