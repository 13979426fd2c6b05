import { CATALOG_ROLES } from '@/tests/permissions/roleSets';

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
