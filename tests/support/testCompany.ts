import { DEV_LINK_HOST } from '@/dev/config';
import { formatLabelUrl } from '@/domain/codes/labelCodes';
import { getPlaceDestination } from '@/domain/custody/destinations';
import { RecordTransaction } from '@/domain/operations/context';
import { createToolFields } from '@/domain/tools/toolRecords';
import { CompanyBuilder } from '@/functions/demo/CompanyBuilder';

/** Two users per role. The first one's ID is the role; the second one's is the role and `-2`. */
const USER_NAMES = {
  crew: ['Alex Crew', 'Blake Crew'],
  foreman: ['Fran Foreman', 'Gale Foreman'],
  warehouse: ['Wes Warehouse', 'Val Warehouse'],
  manager: ['Max Manager', 'Noa Manager'],
};

/** Returns a company with people, places and a project, and no tools. */
export function createTestCompany({
  companyId = 'company-a',
  now = Date.UTC(2027, 0, 15, 12),
  ...fields
} = {}) {
  const company = new CompanyBuilder(companyId, now, {
    name: 'Test Electric',
    certificationTypes: ['OSHA 10', 'Aerial Lift'],
    ...fields,
  });
  for (const [role, [firstName, secondName]] of Object.entries(USER_NAMES)) {
    company.addUser({ id: role, role, displayName: firstName });
    company.addUser({ id: `${role}-2`, role, displayName: secondName });
  }
  company.addPlace({ id: 'main-warehouse', type: 'warehouse', name: 'Main warehouse' });
  company.addPlace({ id: 'tool-crib', type: 'area', name: 'Tool crib', parentPlaceId: 'main-warehouse' });
  company.addPlace({ id: 'crew-van', type: 'van', name: 'Van 1', responsibleUserId: 'crew' });
  company.addPlace({ id: 'spare-van', type: 'van', name: 'Van 2' });
  company.addPlace({ id: 'jobsite', type: 'jobsite', name: 'Clinic', responsibleUserId: 'foreman' });
  company.addRecord('projects', { id: 'project', name: 'Clinic fit-out', jobsitePlaceId: 'jobsite' });
  return company;
}

/** Applies `applyChanges` as the server does outside an operation, and returns its value. */
export function runServerTransaction(company, applyChanges) {
  const { companyId, now } = company;
  const transaction = new RecordTransaction({
    reader: company,
    companyId,
    now,
    idSeed: company.createUuid(),
  });
  const value = applyChanges(transaction);
  for (const { collection, record } of transaction.listWrites()) company.writeRecord(collection, record);
  return value;
}

/** Adds a tool: available in the main warehouse, or in use when `fields` names a holder. */
export function addTool(company, fields = {}) {
  const toolNumber = company.countRecords('tools', 'companyId', company.companyId) + 1;
  return company.addRecord('tools', {
    id: company.createUuid(),
    ...createToolFields({
      companyId: company.companyId,
      assetNo: `TL-${toolNumber}`,
      name: `Drill ${toolNumber}`,
      qrCode: company.createLabelCode(),
      custodyOperationId: company.createUuid(),
      custodyChangedByUserId: 'warehouse',
      custodyChangedAt: company.now,
      ...(fields.holderUserId ? { status: 'in_use' } : { expectedPlaceId: 'main-warehouse' }),
      ...fields,
    }),
  });
}

/** Returns the `transferTools` payload that sends `tools` to the user or place `toId`. */
export function createTransferPayload(company, toId, tools) {
  const destination = getPlaceDestination(company, toId) ?? { toType: 'person', toId };
  return { ...destination, lines: company.listToolLines(tools.map((tool) => tool.id)) };
}

/** Transfers `tools` and returns the transfer's lines. */
export function sendTools(company, fromUserId, toId, tools) {
  return company
    .runOperation(fromUserId, 'transferTools', createTransferPayload(company, toId, tools))
    .listRecords('transferLines');
}

/** Returns the text on the label of a tool, bin or kit, or on a user's badge. */
export function getLabelUrl(type, record) {
  return formatLabelUrl(DEV_LINK_HOST, type, record.qrCode ?? record.badgeCode);
}
