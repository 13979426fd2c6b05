import { addItem, addRequest, createRequestPayload } from '@/tests/support/fieldRecords';

export const submitRequest = {
  ownerRoles: ['foreman'],
  nonOwnerRoles: ['foreman'],
  isAllowedInDemo: true,
  createPayload: (company) =>
    createRequestPayload({ lines: [{ itemId: addItem(company).id, category: null, qty: 1.5 }] }),
};

export const answerRequest = {
  ownerRoles: ['warehouse', 'manager'],
  nonOwnerRoles: ['warehouse', 'manager'],
  isAllowedInDemo: true,
  createPayload: (company) => ({ requestId: addRequest(company).id, state: 'approved' }),
};

export const fulfillRequest = {
  ownerRoles: ['warehouse'],
  nonOwnerRoles: ['warehouse'],
  isAllowedInDemo: true,
  createPayload: (company) => ({
    requestId: company.updateRecord('equipmentRequests', addRequest(company).id, { state: 'approved' }).id,
  }),
};

export const cancelRequest = {
  ownerRoles: ['foreman'],
  nonOwnerRoles: [],
  isAllowedInDemo: true,
  createPayload: (company, requesterId) => ({
    requestId: company.updateRecord('equipmentRequests', addRequest(company).id, { requesterId }).id,
  }),
};

export const updateRequest = {
  ...cancelRequest,
  createPayload: (company, requesterId) => ({
    ...cancelRequest.createPayload(company, requesterId),
    ...submitRequest.createPayload(company),
    seenEditCount: 0,
  }),
};
