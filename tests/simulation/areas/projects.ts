import { canChangeTask, canStartTask } from '@/domain/projects/taskRules';
import { TASK_PRIORITIES } from '@/domain/projects/types';
import { createEditGenerator } from '@/tests/simulation/edits';
import { addPlanSheet, addTask } from '@/tests/support/fieldRecords';

function pickId({ view, random }, collection) {
  return random.pickOne(view.listRecords(collection))?.id;
}

function pickTask({ view, user, random }, isPermitted = canChangeTask) {
  return { taskId: random.pickOne(view.listRecords('tasks').filter((task) => isPermitted(user, task)))?.id };
}

function pickAssigneeId({ random }) {
  return random.pickOne([null, 'crew', 'crew-2', 'foreman']);
}

export function seedCompany(company) {
  const { id: sheetId } = company.updateRecord('planSheets', addPlanSheet(company).id, { pendingPhotos: [] });
  for (const assigneeId of [null, 'crew', 'crew-2']) addTask(company, { sheetId, assigneeId });
}

export const payloadGenerators = {
  createProject: ({ random }) => ({ name: `Project ${random.getInteger(1, 99)}`, jobsitePlaceId: 'jobsite' }),
  updateProject: createEditGenerator('projects', 'projectId', (phone) => ({
    name: `Project ${phone.random.getInteger(1, 99)}`,
  })),
  createPlanSheet: (phone) => ({
    projectId: pickId(phone, 'projects'),
    title: 'Level 2',
    image: { photoId: phone.createPhotoId(), width: 800, height: 600 },
  }),
  updatePlanSheet: createEditGenerator('planSheets', 'sheetId', (phone) => ({
    title: `Level ${phone.random.getInteger(1, 9)}`,
  })),
  deletePlanSheet: (phone) => ({ sheetId: pickId(phone, 'planSheets') }),
  createTask: (phone) => ({
    sheetId: pickId(phone, 'planSheets'),
    x: phone.random.getFraction(),
    y: phone.random.getFraction(),
    title: 'Pull wire',
    dueDate: '2027-02-01',
    priority: phone.random.pickOne(TASK_PRIORITIES),
    assigneeId: pickAssigneeId(phone),
    requiredCertTypes: [],
  }),
  updateTask: createEditGenerator('tasks', 'taskId', (phone) => ({ assigneeId: pickAssigneeId(phone) })),
  startTask: (phone) => pickTask(phone, canStartTask),
  blockTask: (phone) => ({ ...pickTask(phone), reasonCode: 'no_access' }),
  completeTask: (phone) => pickTask(phone),
  reopenTask: (phone) => pickTask(phone),
  addTaskPhotos: (phone) => ({ ...pickTask(phone), photoIds: [phone.createPhotoId()] }),
  addComment: (phone) => ({ taskId: pickId(phone, 'tasks'), body: 'Ready for inspection' }),
};

/** A task closes with its comments, has a block reason exactly while blocked, and has a sheet until it is done. */
export function listViolations(server) {
  return server.listRecords('tasks').flatMap(({ id, status, blockReasonCode, sheetId, closedAt }) => {
    const closedTimes = server.queryRecords('comments', 'taskId', id).map((comment) => comment.closedAt);
    if ((status === 'done') !== (closedAt !== null) || closedTimes.some((time) => time !== closedAt))
      return [`Task ${id}: status ${status} with closedAt ${closedAt}, and ${closedTimes} on its comments`];
    if ((status === 'blocked') !== (blockReasonCode !== null)) {
      return [`Task ${id}: status ${status} with blockReasonCode ${blockReasonCode}`];
    }
    const isOrphan = status !== 'done' && !server.getRecord('planSheets', sheetId);
    return isOrphan ? [`Task ${id}: status ${status} on deleted sheet ${sheetId}`] : [];
  });
}
