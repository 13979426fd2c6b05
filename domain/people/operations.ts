import { approveUser, declineUser, invitePerson, resendInvite } from './joinOperations';
import { updateProfile } from './updateProfile';
import {
  changeAddresses,
  changeRole,
  disableUser,
  enableUser,
  renameUser,
  revokeSessions,
} from './userOperations';

export const peopleOperations = {
  updateProfile,
  invitePerson,
  resendInvite,
  approveUser,
  declineUser,
  renameUser,
  changeRole,
  changeAddresses,
  disableUser,
  enableUser,
  revokeSessions,
};
