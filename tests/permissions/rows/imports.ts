import { CATALOG_ROLES } from '@/tests/permissions/roleSets';
import { startTestImport } from '@/tests/support/importRecords';

const IMPORT_ROLES = { ownerRoles: CATALOG_ROLES, nonOwnerRoles: CATALOG_ROLES };

function addWarehouse(company) {
  return company.addPlace({ id: company.createUuid(), type: 'warehouse', name: 'Annex' }).id;
}

export const importPlaces = {
  ...IMPORT_ROLES,
  namesNoRecord: true,
  createPayload: () => ({ lines: [{ path: ['Annex', 'Cage'], rootType: 'warehouse' }] }),
};

export const importTools = {
  ...IMPORT_ROLES,
  createPayload: (company) => ({
    lines: [
      {
        details: { name: 'Drill', assetNo: 'TL-1' },
        custody: { placeId: addWarehouse(company) },
        qrCode: company.createLabelCode(),
      },
    ],
  }),
};

export const importItems = {
  ...IMPORT_ROLES,
  createPayload: (company) => ({
    lines: [
      {
        details: { sku: 'W-12', name: 'Wire', unit: 'ft', minQty: 5, reorderQty: 20 },
        bins: [{ placeId: addWarehouse(company), qrCode: company.createLabelCode(), balance: 10 }],
      },
    ],
  }),
};

export const startImport = {
  ...IMPORT_ROLES,
  namesNoRecord: true,
  createPayload: (company) => ({
    importId: company.createUuid(),
    recordType: 'tools',
    fileName: 'tools.csv',
    rowCount: 1,
  }),
};

export const importKits = {
  ...IMPORT_ROLES,
  namesNoRecord: true,
  createPayload: (company) => ({ lines: [{ name: 'Drill kit', qrCode: company.createLabelCode() }] }),
};

export const importPeople = {
  ownerRoles: ['manager'],
  nonOwnerRoles: ['manager'],
  namesNoRecord: true,
  createPayload: (company) => ({
    lines: [{ displayName: 'Pat Lee', role: 'crew', locale: 'en', badgeCode: company.createLabelCode() }],
  }),
};

export const saveImportAnswers = {
  ...IMPORT_ROLES,
  namesNoRecord: true,
  createPayload: () => ({ lines: [{ kind: 'status', valueKey: 'red tag', answer: 'damaged' }] }),
};

export const undoImport = {
  ...IMPORT_ROLES,
  createPayload(company) {
    const importId = startTestImport(company);
    const written = company.runOperation('manager', 'importTools', {
      importId,
      ...importTools.createPayload(company),
    });
    return { importId, lines: written.listRecords('tools').map(({ id }) => ({ recordId: id })) };
  },
};
