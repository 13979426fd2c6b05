import { createEdit } from '@/domain/editedFields';

/** Few distinct numbers, so that imports from different devices often repeat each other's rows. */
function createLines(random, createLine) {
  return { lines: random.pickSome([1, 2, 3, 4, 5, 6], 3).map(createLine) };
}

export const payloadGenerators = {
  importPlaces: ({ random }) =>
    createLines(random, (number) => ({ path: ['Imported yard', `Bay ${number}`], rootType: 'warehouse' })),
  importTools: ({ view, random }) =>
    createLines(random, (number) => {
      const [tool] = view.queryRecords('tools', 'assetNoKey', `IMPORT-${number}`);
      const holder = random.getBoolean()
        ? { holderUserId: random.pickOne(view.listRecords('users')).id }
        : {};
      if (tool)
        return {
          toolId: tool.id,
          changes: createEdit({ category: `Group ${random.getInteger(1, 9)}` }, tool),
          custody: holder,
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
    createLines(random, (number) => ({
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

export function listViolations(server) {
  return server
    .queryRecords('tools', 'custodyOperationId', 'imported')
    .filter((tool) => tool.holderUserId || tool.pendingLineId)
    .map((tool) => `Tool ${tool.id} changed custody but is still open to assignment by an import`);
}
