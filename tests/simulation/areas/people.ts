import { JOIN_CODE_LENGTH } from '@/domain/company/joinCodes';
import { getAddressId, listAddresses } from '@/domain/people/addresses';
import { LOCALES } from '@/domain/people/types';
import { getRootPlace } from '@/domain/places/placeTree';
import { PLACE_TYPES } from '@/domain/places/types';
import { hasRole, ROLES } from '@/domain/roles';

/** Adds colleagues without a phone. They are the targets here, so that every simulated phone keeps its access. */
export function seedCompany(company) {
  ['active', 'active', 'pending', 'pending', 'pending', 'disabled'].forEach((status, index) => {
    const { id } = company.addUser({
      id: `colleague-${index}`,
      displayName: `Colleague ${index}`,
      role: 'crew',
      status,
    });
    company.addEmailAddress(id, `${id}@example.com`);
    if (status === 'disabled')
      company.writeRecord('signInAddresses', { id: getAddressId(`${id}@example.com`), isDeleted: true });
    if (status === 'active') company.updateRecord('userContacts', id, { joinedAt: null });
  });
}

/** The pool is small, so that addresses collide. */
function pickAddresses(random) {
  return {
    email: random.getBoolean(0.8) ? `colleague-${random.getInteger(0, 15)}@example.com` : null,
    phone: random.getBoolean(0.3) ? `+1202555010${random.getInteger(0, 9)}` : null,
  };
}

function createUserGenerator(status, createFields = (_random) => ({})) {
  return ({ view, random }) => {
    const user = random.pickOne(
      view
        .queryRecords('users', 'status', status)
        .filter(({ displayName }) => displayName.startsWith('Colleague')),
    );
    return user ? { userId: user.id, ...createFields(random) } : null;
  };
}

function pickPlaceFields(view, random) {
  return {
    name: `Place ${random.getInteger(0, 30)}`,
    parentPlaceId: random.pickOne(view.listRecords('places')).id,
    responsibleUserId: random.getBoolean() ? random.pickOne(view.listRecords('users')).id : null,
  };
}

export const payloadGenerators = {
  updateProfile: ({ random }) => ({
    locale: random.pickOne(LOCALES),
    emailNotificationsEnabled: random.getBoolean(),
  }),
  invitePerson: ({ random }) => ({
    ...pickAddresses(random),
    displayName: 'Colleague invited',
    role: random.pickOne(ROLES),
    locale: 'en',
    badgeCode: random.createLabelCode(),
  }),
  resendInvite: createUserGenerator('active'),
  approveUser: createUserGenerator('pending', (random) => ({ role: random.pickOne(ROLES) })),
  declineUser: createUserGenerator('pending'),
  renameUser: createUserGenerator('active', (random) => ({
    displayName: `Colleague ${random.getInteger(0, 99)}`,
  })),
  changeRole: createUserGenerator('active', (random) => ({
    role: random.pickOne(ROLES),
    isAdmin: random.getBoolean(),
  })),
  changeAddresses: createUserGenerator('active', pickAddresses),
  disableUser: createUserGenerator('active'),
  enableUser: createUserGenerator('disabled'),
  revokeSessions: createUserGenerator('active'),
  updateCompany: ({ random }) => ({ name: `Test Electric ${random.getInteger(0, 99)}` }),
  replaceJoinCode: ({ random }) => ({ joinCode: random.createLabelCode().slice(0, JOIN_CODE_LENGTH) }),
  createPlace: ({ view, random }) => ({
    ...pickPlaceFields(view, random),
    type: random.pickOne(PLACE_TYPES),
  }),
  updatePlace({ view, random }) {
    const { id, type } = random.pickOne(view.listRecords('places'));
    return { ...pickPlaceFields(view, random), placeId: id, type };
  },
};

export function listViolations(server) {
  const violations = [];
  if (!server.queryRecords('users', 'status', 'active').some((user) => hasRole(user, 'manager')))
    violations.push('The company has no active manager');
  for (const contact of server.listRecords('userContacts')) {
    const isEnabled = server.getRecord('users', contact.id).status !== 'disabled';
    for (const address of listAddresses(contact)) {
      if ((server.getRecord('signInAddresses', getAddressId(address))?.userId === contact.id) !== isEnabled)
        violations.push(`Address ${address}: expected its claim by user ${contact.id} to be ${isEnabled}`);
    }
  }
  for (const place of server.listRecords('places')) {
    if (getRootPlace(server, place.id).type === 'area') violations.push(`Place ${place.id} has no root`);
    if (server.getRecord('users', place.responsibleUserId)?.departure)
      violations.push(`Place ${place.id} has a disabled responsible user`);
  }
  for (const line of server.queryRecords('transferLines', 'state', 'pending')) {
    if (server.getRecord('users', line.receiverUserId)?.departure)
      violations.push(`Line ${line.id} waits for a disabled user`);
  }
  return violations;
}
