import { FIELD_ROLES } from '@/tests/permissions/roleSets';
import { createCountPayload, createTagId } from '@/tests/support/tags';
import { addTool } from '@/tests/support/testCompany';

const BLE_TAG = { bleTagId: createTagId(1) };
const NFC_TAG = { nfcUid: '04A1B2C3D4E5F6' };

function createTagRow(tagFields, toolFields) {
  return {
    ownerRoles: ['warehouse'],
    nonOwnerRoles: ['warehouse'],
    createPayload: (company, ownerId) => ({
      toolId: addTool(company, { holderUserId: ownerId, ...toolFields }).id,
      ...tagFields,
    }),
  };
}

export const pairBleTag = createTagRow(BLE_TAG, {});
export const removeBleTag = createTagRow(BLE_TAG, BLE_TAG);
export const bindNfcTag = createTagRow(NFC_TAG, {});
export const unbindNfcTag = createTagRow(NFC_TAG, NFC_TAG);

export const submitCount = {
  ownerRoles: FIELD_ROLES,
  nonOwnerRoles: FIELD_ROLES,
  isAllowedInDemo: true,
  createPayload(company, ownerId) {
    const van = company.addPlace({
      id: company.createUuid(),
      type: 'van',
      name: 'Van 9',
      responsibleUserId: ownerId,
    });
    return createCountPayload(van.id, { foundToolIds: [addTool(company, { expectedPlaceId: van.id }).id] });
  },
};

export const applyCountPage = {
  ownerRoles: FIELD_ROLES,
  nonOwnerRoles: [],
  isAllowedInDemo: true,
  createPayload(company, ownerId) {
    const { id: toolId } = addTool(company);
    const payload = createCountPayload('main-warehouse', { foundToolIds: [toolId], defersFirstPage: true });
    const [{ id: countId }] = company.runOperation('crew', 'submitCount', payload).listRecords('counts');
    company.updateRecord('counts', countId, { userId: ownerId });
    return { countId, pageIndex: 0, detections: [{ toolId, coordinates: { lat: 40, lng: -105 } }] };
  },
};
