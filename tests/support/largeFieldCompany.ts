import { range } from 'es-toolkit';

import { toCalendarDate } from '@/domain/calendarDate';
import { DAY_MS } from '@/domain/time';

import {
  addBin,
  addCertification,
  addPlanSheet,
  addProject,
  addRequest,
  addTask,
  createTakePayload,
} from './fieldRecords';
import { createRandom } from './random';
import { createTestCompany } from './testCompany';

const MATERIALS = [
  'THHN wire',
  'EMT conduit',
  'Coupling',
  'Breaker',
  'Caja metálica',
  'Strap',
  'Ángulo',
  'Bushing',
];
const FIRST_NAMES = ['Alex', 'Ángel', 'Casey', 'Dana', 'José', 'Lucía', 'Morgan', 'Sam'];

/**
 * At `scale` 1: 1,000 items in 2,000 bins, 100 people with 4 cards each, and 100 pins on one sheet. The people
 * are new, unless `users` lists existing users of `company`.
 */
export function createLargeFieldCompany({ seed, scale, company = createTestCompany(), users = [] }) {
  const random = createRandom(seed);
  const pickDate = () => toCalendarDate(company.now + random.getInteger(-30, 700) * DAY_MS);
  for (const index of range(1000 * scale)) {
    const name = `${random.pickOne(MATERIALS)} ${random.getInteger(1, 999)} ${random.pickOne(['black', 'red', 'steel'])}`;
    const details = {
      sku: `M-${index}`,
      name,
      unit: 'ea',
      minQty: index % 50 === 0 ? 199 : 5,
      reorderQty: 100,
    };
    const [{ id: itemId }] = company.runOperation('warehouse', 'createItem', details).listRecords('items');
    for (const placeId of ['main-warehouse', 'crew-van']) {
      company.runOperation(
        'crew',
        'takeStock',
        createTakePayload(addBin(company, { itemId, placeId, balance: 100 }), 1),
      );
    }
  }
  for (const index of range(20 * scale)) {
    addProject(company);
    addPlanSheet(company, `Level ${index}`);
    addRequest(company, { neededBy: pickDate() });
  }
  const sheetId = addPlanSheet(company).id;
  for (const index of range(100 * scale)) {
    const displayName = `${random.pickOne(FIRST_NAMES)} Worker ${random.getInteger(1, 9999)}`;
    const { id } = users[index] ?? company.addUser({ id: random.createUuid(), displayName, role: 'crew' });
    addTask(company, {
      sheetId,
      x: random.getFraction(),
      y: random.getFraction(),
      dueDate: pickDate(),
      assigneeId: index % 10 === 0 ? 'crew' : id,
    });
    for (const type of ['OSHA 10', 'OSHA 10', 'Aerial Lift', 'First Aid']) {
      addCertification(company, id, {
        type,
        expiresOn: pickDate(),
        state: random.getBoolean(0.1) ? 'pending' : 'verified',
      });
    }
  }
  return { company, sheetId };
}
