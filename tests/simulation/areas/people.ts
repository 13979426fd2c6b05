import { JOIN_CODE_LENGTH } from '@/domain/company/joinCodes';
import { createEdit } from '@/domain/editedFields';
import { getAddressId, listAddresses } from '@/domain/people/addresses';
import { getContact, listConfirmedAddresses } from '@/domain/people/contacts';
import { LOCALES } from '@/domain/people/types';
import { getRootPlace } from '@/domain/places/placeTree';
import { PLACE_TYPES } from '@/domain/places/types';
import { hasRole, ROLES } from '@/domain/roles';

/** Adds colleagues without a phone. They are the targets here, so that every simulated phone keeps its access. */
export function seedCompany(company) {
  ['active', 'active', 'active', 'active', 'pending', 'pending', 'pending', 'disabled'].forEach(
    (status, index) => {
      const { id } = company.addUser({
        id: `colleague-${index}`,
        displayName: `Colleague ${index}`,
        role: 'crew',
        status,
      });
      company.addEmailAddress(id, `${id}@example.com`);
      if (status === 'disabled')
        company.writeRecord('signInAddresses', { id: getAddressId(`${id}@example.com`), isDeleted: true });
      if (index >= 2) return;
      company.updateRecord('userContacts', id, { joinedAt: null });
      company.updateRecord('signInAddresses', getAddressId(`${id}@example.com`), { isConfirmed: false });
    },
  );
  company.runOperation('manager', 'changeAddresses', {
    userId: 'colleague-2',
    email: 'colleague-12@example.com',
  });
}

/** The pool is small, so that addresses collide. */
function pickAddresses(random) {
  return {
    email: random.getBoolean(0.8) ? `colleague-${random.getInteger(0, 15)}@example.com` : null,
    phone: random.getBoolean(0.3) ? `+1202555010${random.getInteger(0, 9)}` : null,
  };
}

function pickColleague(view, random, status) {
  return random.pickOne(
    view
      .queryRecords('users', 'status', status)
      .filter(({ displayName }) => displayName.startsWith('Colleague')),
  );
}

function createUserGenerator(status, createFields = (_random, _user, _view) => ({})) {
  return ({ view, random }) => {
    const user = pickColleague(view, random, status);
    return user ? { userId: user.id, ...createFields(random, user, view) } : null;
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
  approveUser: createUserGenerator('pending', (random, _user, view) => ({
    role: random.pickOne(ROLES),
    existingUserId: random.getBoolean()
      ? pickColleague(view, random, random.pickOne(['active', 'disabled']))?.id
      : null,
  })),
  declineUser: createUserGenerator('pending'),
  renameUser: createUserGenerator('active', (random, user) =>
    createEdit({ displayName: `Colleague ${random.getInteger(0, 99)}` }, user),
  ),
  changeRole: createUserGenerator('active', (random, user) =>
    createEdit({ role: random.pickOne(ROLES), isAdmin: random.getBoolean(0.2) }, user),
  ),
  changeAddresses: createUserGenerator('active', (random, user, view) =>
    createEdit(pickAddresses(random), getContact(view, user.id)),
  ),
  disableUser: createUserGenerator('active'),
  enableUser: createUserGenerator('disabled'),
  revokeSessions: createUserGenerator('active'),
  updateCompany: ({ view, random }) =>
    createEdit(
      { name: `Test Electric ${random.getInteger(0, 99)}`, locationCaptureEnabled: random.getBoolean() },
      view.listRecords('companies')[0],
    ),
  replaceJoinCode: ({ random }) => ({ joinCode: random.createLabelCode().slice(0, JOIN_CODE_LENGTH) }),
  createPlace: ({ view, random }) => ({
    ...pickPlaceFields(view, random),
    type: random.pickOne(PLACE_TYPES),
  }),
  updatePlace({ view, random }) {
    const place = random.pickOne(view.listRecords('places'));
    return {
      placeId: place.id,
      ...createEdit(
        {
          ...pickPlaceFields(view, random),
          type: random.getBoolean(0.7) ? place.type : random.pickOne(['warehouse', 'van', 'jobsite']),
        },
        place,
      ),
    };
  },
};

export function listViolations(server) {
  const violations = [];
  if (!server.queryRecords('users', 'status', 'active').some((user) => hasRole(user, 'manager')))
    violations.push('The company has no active manager');
  for (const contact of server.listRecords('userContacts')) {
    const isEnabled = server.getRecord('users', contact.id).status !== 'disabled';
    for (const address of listAddresses(contact)) {
      const entry = server.getRecord('signInAddresses', getAddressId(address));
      if (isEnabled && entry?.isConfirmed !== listConfirmedAddresses(contact).includes(address))
        violations.push(`Address ${address}: isConfirmed differs from contact ${contact.id}`);
      if ((entry?.userId === contact.id) !== isEnabled)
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
