import { canChangeTask, canStartTask, isTaskOpen } from '@/domain/projects/taskRules';
import { TASK_PRIORITIES } from '@/domain/projects/types';
import { createEditGenerator } from '@/tests/simulation/edits';
import { addPlanSheet, addTask } from '@/tests/support/fieldRecords';
import { addRevisedSheet, createRestorePayload } from '@/tests/support/planRecords';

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
  const taskId = addTask(company, { sheetId: addRevisedSheet(company).id }).id;
  for (const userId of ['crew', 'foreman'])
    company.runOperation(userId, 'addComment', { taskId, body: 'Wrong task' });
  company.runOperation('foreman', 'deleteTask', { taskId });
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
  restoreSheetRevision({ view, random }) {
    const sheet = random.pickOne(
      view.listRecords('planSheets').filter(({ earlierRevisions }) => earlierRevisions.length > 0),
    );
    return sheet && createRestorePayload(sheet);
  },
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
  moveTaskPin({ view, random }) {
    const task = random.pickOne(view.listRecords('tasks'));
    const pin = { x: random.getFraction(), y: random.getFraction() };
    return task && { taskId: task.id, pin, seenPin: { x: task.x, y: task.y } };
  },
  deleteTask: (phone) => pickTask(phone),
  restoreTask: (phone) => pickTask(phone, (_user, task) => task.deletedByUserId),
  removeTaskPhoto({ view, user, random }) {
    const ownPhotos = view
      .listRecords('tasks')
      .flatMap(({ id, photoAuthors }) =>
        photoAuthors
          .filter(({ userId }) => userId === user.id)
          .map(({ photoId }) => ({ taskId: id, photoId })),
      );
    return random.pickOne(ownPhotos);
  },
  removeComment: ({ view, user, random }) => ({
    commentId: random.pickOne(view.listRecords('comments').filter(({ userId }) => userId === user.id))?.id,
  }),
  addTaskPhotos: (phone) => ({ ...pickTask(phone), photoIds: [phone.createPhotoId()] }),
  addComment: (phone) => ({ taskId: pickId(phone, 'tasks'), body: 'Ready for inspection' }),
};

/** A task closes with its comments, has a block reason exactly while blocked, and has a sheet while it is open. */
export function listViolations(server) {
  return server.listRecords('tasks').flatMap((task) => {
    const { id, status, blockReasonCode, sheetId, closedAt } = task;
    const closedTimes = server.queryRecords('comments', 'taskId', id).map((comment) => comment.closedAt);
    if (isTaskOpen(task) !== (closedAt === null) || closedTimes.some((time) => time !== closedAt))
      return [`Task ${id}: status ${status} with closedAt ${closedAt}, and ${closedTimes} on its comments`];
    if ((status === 'blocked') !== (blockReasonCode !== null)) {
      return [`Task ${id}: status ${status} with blockReasonCode ${blockReasonCode}`];
    }
    const isOrphan = isTaskOpen(task) && !server.getRecord('planSheets', sheetId);
    return isOrphan ? [`Task ${id}: status ${status} on deleted sheet ${sheetId}`] : [];
  });
}
