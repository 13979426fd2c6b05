const MANAGER_ONLY = { ownerRoles: ['manager'], nonOwnerRoles: ['manager'] };

function addVan(company) {
  return company.addPlace({ id: company.createUuid(), type: 'van', name: 'Van 9' });
}

export const updateCompany = {
  ...MANAGER_ONLY,
  namesNoRecord: true,
  createPayload: () => ({ locationCaptureEnabled: true }),
};

export const replaceJoinCode = {
  ...MANAGER_ONLY,
  namesNoRecord: true,
  createPayload: () => ({ joinCode: '7K2M9QXD' }),
};

export const createPlace = {
  ...MANAGER_ONLY,
  createPayload: (company) => ({ name: 'Shelf', type: 'area', parentPlaceId: addVan(company).id }),
};

export const updatePlace = {
  ...MANAGER_ONLY,
  createPayload: (company) => ({
    placeId: addVan(company).id,
    name: 'Van 10',
    type: 'van',
    responsibleUserId: 'crew',
  }),
};
