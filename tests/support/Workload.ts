import { chunk, groupBy, range } from 'es-toolkit';

import { toCalendarDate } from '@/domain/calendarDate';
import { listCountPages } from '@/domain/counts/countPages';
import { listExpectedTools } from '@/domain/counts/tally';
import { MAX_DETECTION_COUNT } from '@/domain/detections/operations';
import { MAX_MARK_READ_COUNT } from '@/domain/notifications/operations';
import { DAY_MS } from '@/domain/time';
import { COMPANY, OPERATIONS_PER_WORKDAY } from '@/tests/bench/cost/assumptions';

import { addTask, createTakePayload } from './fieldRecords';
import { createCountPayload } from './tags';
import { sendTools } from './testCompany';

const SAMPLE_TEXT = 'Rough-in is done on the east wall. We need two more boxes for the corridor.';
/** Each person writes to this many colleagues. */
const CONTACT_COUNT = 5;
const FRIDAY = 5;

/** Runs real operations on a `CompanyBuilder` at the rates of `tests/bench/cost/assumptions.ts`. */
export class Workload {
  /** It picks no tool, bin, sheet or task that is in `reservedIds`. */
  constructor(company, { random, users, places, reservedIds = new Set() }) {
    const listIds = (collection) =>
      company.listRecords(collection).flatMap(({ id }) => (reservedIds.has(id) ? [] : id));
    Object.assign(this, { company, random, users, places });
    this.toolIds = listIds('tools');
    this.binIds = listIds('bins');
    this.sheetIds = listIds('planSheets');
    this.openTaskIds = listIds('tasks');
    this.lastAssetNumber = this.toolIds.length;
  }

  runWorkday() {
    this.replaceTools();
    this.#moveTools();
    this.#detectTools();
    this.#countTools();
    this.#moveStock();
    this.#workOnTasks();
    this.#sendMessages();
    this.#readNotifications();
  }

  replaceTools() {
    const { company, random, toolIds } = this;
    for (let count = 0; count < COMPANY.replacedToolsPerWorkday; count += 1) {
      const index = random.getInteger(0, toolIds.length - 1);
      const { id, name, category } = company.getRecord('tools', toolIds[index]);
      company.runOperation('warehouse', 'retireTool', company.listToolLines([id])[0]);
      const written = company.runOperation('warehouse', 'registerTool', {
        name,
        category,
        assetNo: `TL-${String((this.lastAssetNumber += 1)).padStart(5, '0')}`,
        serialNumber: `SN${random.getInteger(10_000_000, 99_999_999)}`,
        qrCode: random.createLabelCode(),
        placeId: 'main-warehouse',
      });
      toolIds[index] = written.listRecords('tools')[0].id;
    }
  }

  addCompletedTask() {
    const taskId = this.#createTask();
    const [{ id: commentId }] = this.#addComment(taskId).listRecords('comments');
    this.#completeTask(taskId);
    return {
      task: this.company.getRecord('tasks', taskId),
      comment: this.company.getRecord('comments', commentId),
    };
  }

  #repeatOperation(op, runOnce) {
    for (let count = 0; count < OPERATIONS_PER_WORKDAY[op]; count += 1) runOnce();
  }

  #pickTool(isIncluded = () => true) {
    for (;;) {
      const tool = this.company.getRecord('tools', this.random.pickOne(this.toolIds));
      if (isIncluded(tool)) return tool;
    }
  }

  /** Each transfer is either accepted or, as a return, checked in. */
  #moveTools() {
    const { company, random } = this;
    this.#repeatOperation('acceptTransferLines', () => {
      const { id: toId } = random.pickOne(random.getBoolean() ? this.users : this.places);
      const tool = this.#pickTool((tool) => tool.holderUserId !== toId && tool.expectedPlaceId !== toId);
      const [line] = sendTools(company, 'warehouse', toId, [tool]);
      company.runOperation(line.receiverUserId, 'acceptTransferLines', { lineIds: [line.id] });
    });
    this.#repeatOperation('checkInTools', () => {
      const tool = this.#pickTool((tool) => tool.status === 'in_use');
      sendTools(company, tool.holderUserId ?? 'foreman-2', 'main-warehouse', [tool]);
      const lines = company.listToolLines([tool.id]);
      company.runOperation('warehouse', 'checkInTools', { placeId: 'main-warehouse', lines });
    });
    this.#repeatOperation('reportDamaged', () => {
      const toolIds = [this.#pickTool().id];
      const report = { reasonCode: 'broken_part', photoIds: [random.createUuid()] };
      company.runOperation('foreman-2', 'reportDamaged', { ...company.listToolLines(toolIds)[0], ...report });
      company.runOperation('warehouse', 'markRepaired', company.listToolLines(toolIds)[0]);
    });
  }

  #detectTools() {
    const allDetections = range(OPERATIONS_PER_WORKDAY.recordDetections).map(() => ({
      toolId: this.random.pickOne(this.toolIds),
    }));
    for (const detections of chunk(allDetections, MAX_DETECTION_COUNT))
      this.company.runOperation('crew', 'recordDetections', { detections, coordinates: null });
  }

  #countTools() {
    for (const { id, type, responsibleUserId } of this.places) {
      if (type === 'van') this.#countPlace(responsibleUserId, id);
    }
    if (new Date(this.company.now).getUTCDay() === FRIDAY) this.#countPlace('warehouse', 'main-warehouse');
  }

  #countPlace(userId, placeId) {
    const { company } = this;
    const foundToolIds = listExpectedTools(company, placeId).map((tool) => tool.id);
    const payload = createCountPayload(placeId, { foundToolIds });
    const [{ id: countId }] = company.runOperation(userId, 'submitCount', payload).listRecords('counts');
    for (let pageIndex = 1; pageIndex < listCountPages(payload).length; pageIndex += 1)
      company.runOperation(userId, 'applyCountPage', { countId, pageIndex });
  }

  #moveStock() {
    const { company, random } = this;
    const pickBin = () => company.getRecord('bins', random.pickOne(this.binIds));
    const deliveryQty = OPERATIONS_PER_WORKDAY.takeStock / OPERATIONS_PER_WORKDAY.receiveStock;
    this.#repeatOperation('takeStock', () => {
      const bin = pickBin();
      if (bin.balance > 0)
        company.runOperation(random.pickOne(this.users).id, 'takeStock', createTakePayload(bin, 1));
    });
    this.#repeatOperation('receiveStock', () => {
      const { id: binId, itemId } = pickBin();
      company.runOperation('warehouse', 'receiveStock', { itemId, qty: deliveryQty, to: { binId } });
    });
  }

  /** The oldest tasks are completed, so the number of open ones stays the same. */
  #workOnTasks() {
    const { openTaskIds } = this;
    this.#repeatOperation('createTask', () => openTaskIds.push(this.#createTask()));
    this.#repeatOperation('addComment', () => this.#addComment(this.random.pickOne(openTaskIds)));
    this.#repeatOperation('completeTask', () => this.#completeTask(openTaskIds.shift()));
  }

  #createTask() {
    const { company, random } = this;
    return addTask(company, {
      sheetId: random.pickOne(this.sheetIds),
      x: random.getFraction(),
      y: random.getFraction(),
      dueDate: toCalendarDate(company.now + 7 * DAY_MS),
      assigneeId: random.pickOne(this.users).id,
    }).id;
  }

  #addComment(taskId) {
    const { id: userId } = this.random.pickOne(this.users);
    return this.company.runOperation(userId, 'addComment', { taskId, body: SAMPLE_TEXT });
  }

  #completeTask(taskId) {
    const { assigneeId } = this.company.getRecord('tasks', taskId);
    for (const op of ['startTask', 'completeTask']) this.company.runOperation(assigneeId, op, { taskId });
  }

  #sendMessages() {
    const { company, random, users } = this;
    this.#repeatOperation('sendMessage', () => {
      const index = random.getInteger(0, users.length - 1);
      const offset = random.getInteger(1, Math.min(CONTACT_COUNT, users.length - 1));
      const toUserId = users[(index + offset) % users.length].id;
      company.runOperation(users[index].id, 'sendMessage', { toUserId, body: SAMPLE_TEXT });
    });
  }

  #readNotifications() {
    const unread = this.company.listRecords('notifications').filter((notification) => !notification.read);
    for (const [userId, notifications] of Object.entries(groupBy(unread, ({ userId }) => userId))) {
      const ids = notifications.map((notification) => notification.id);
      for (const notificationIds of chunk(ids, MAX_MARK_READ_COUNT))
        this.company.runOperation(userId, 'markNotificationsRead', { notificationIds });
    }
  }
}
