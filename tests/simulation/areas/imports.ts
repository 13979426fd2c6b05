import { createEdit } from '@/domain/editedFields';
import { startTestImport } from '@/tests/support/importRecords';

/** Few distinct numbers, so that imports from different devices often repeat each other's rows. */
function createLines({ view, random }, createLine) {
  return {
    importId: random.pickOne(view.listRecords('imports'))?.id,
    lines: random.pickSome([1, 2, 3, 4, 5, 6], 3).map(createLine),
  };
}

/** Leaves an import of two items, of which one has been removed again. */
export function seedCompany(company) {
  const importId = startTestImport(company);
  const lines = ['Kept', 'Removed'].map((name) => ({
    details: { sku: name, name, unit: 'ea', minQty: 0, reorderQty: 0 },
    extraFields: [{ name: 'Supplier', value: 'Northside Supply' }],
    bins: [],
  }));
  const [, item] = company.runOperation('manager', 'importItems', { importId, lines }).listRecords('items');
  company.runOperation('manager', 'undoImport', { importId, lines: [{ recordId: item.id }] });
  company.runOperation('manager', 'saveImportAnswers', {
    lines: [{ kind: 'status', valueKey: 'red tag', answer: 'damaged' }],
  });
}

export const payloadGenerators = {
  startImport: ({ random }) => ({
    importId: `00000000-0000-4000-8000-00000000000${random.getInteger(1, 3)}`,
    recordType: 'tools',
    fileName: 'tools.csv',
    rowCount: 3,
  }),
  importKits: ({ view, random }) =>
    createLines({ view, random }, (number) => ({
      name: `Imported kit ${number}`,
      qrCode: random.createLabelCode(),
    })),
  importPeople: ({ view, random }) =>
    createLines({ view, random }, (number) => ({
      displayName: `Imported person ${number}`,
      role: 'crew',
      locale: 'en',
      badgeCode: random.createLabelCode(),
    })),
  saveImportAnswers: (phone) =>
    createLines(phone, (number) => ({ kind: 'status', valueKey: `status ${number}`, answer: 'damaged' })),
  undoImport({ view, random }) {
    const importId = random.pickOne(view.listRecords('imports'))?.id ?? '';
    const origins = random.pickSome(view.queryRecords('importOrigins', 'importId', importId), 20);
    return origins.length > 0 && { importId, lines: origins.map(({ id }) => ({ recordId: id })) };
  },
  importPlaces: ({ view, random }) =>
    createLines({ view, random }, (number) => ({
      path: ['Imported yard', `Bay ${number}`],
      rootType: 'warehouse',
    })),
  importTools: ({ view, random }) =>
    createLines({ view, random }, (number) => {
      const [tool] = view.queryRecords('tools', 'assetNoKey', `IMPORT-${number}`);
      const holder = random.getBoolean()
        ? { holderUserId: random.pickOne(view.listRecords('users')).id }
        : {};
      if (tool)
        return {
          toolId: tool.id,
          changes: createEdit({ category: `Group ${random.getInteger(1, 9)}` }, tool),
          custody: { ...holder, placeId: random.pickOne(view.listRecords('places')).id },
          replacesCustody: true,
        };
      return {
        details: { name: `Imported tool ${number}`, assetNo: `IMPORT-${number}` },
        qrCode: random.createLabelCode(),
        custody: {
          ...holder,
          placeId: random.pickOne(view.listRecords('places')).id,
          condition: random.getBoolean(0.3) ? random.pickOne(['damaged', 'missing', 'retired']) : undefined,
        },
      };
    }),
  importItems: ({ view, random }) =>
    createLines({ view, random }, (number) => ({
      details: {
        sku: `IMPORT-${number}`,
        name: `Imported item ${number}`,
        unit: 'ea',
        minQty: 5,
        reorderQty: 0,
      },
      bins: random.pickSome(view.listRecords('places'), 2).map((place) => ({
        placeId: place.id,
        qrCode: random.createLabelCode(),
        balance: random.getInteger(0, 8),
      })),
    })),
};

const REFERENCES = [
  ['tools', 'expectedPlaceId', 'places'],
  ['tools', 'holderUserId', 'users'],
  ['bins', 'itemId', 'items'],
  ['bins', 'placeId', 'places'],
  ['places', 'parentPlaceId', 'places'],
  ['reorders', 'openItemId', 'items'],
];

export function listViolations(server) {
  return [
    ...server
      .queryRecords('tools', 'custodyOperationId', 'imported')
      .filter((tool) => tool.pendingLineId)
      .map((tool) => `Tool ${tool.id} is in transit but still follows imports`),
    ...REFERENCES.flatMap(([collection, field, targetCollection]) =>
      server
        .listRecords(collection)
        // A missing tool keeps the place where it was lost.
        .filter(
          (record) => record.status !== 'missing' || !server.getRecord('archivedRecords', record[field]),
        )
        .filter((record) => record[field] && !server.getRecord(targetCollection, record[field]))
        .map((record) => `${field} of ${collection}/${record.id} names a removed record`),
    ),
  ];
}
