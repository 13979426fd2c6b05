// Each function returns the error code that a row of the matrix expects, or null when the operation applies.

export function getNonOwnerErrorCode({ ownerRoles, nonOwnerRoles, nonOwnerErrorCode }, role) {
  if (nonOwnerRoles.includes(role)) return null;
  return (ownerRoles.includes(role) && nonOwnerErrorCode) || 'permission_denied';
}

export function getOtherCompanyErrorCode({ namesNoRecord, otherCompanyErrorCode = 'not_found' }) {
  return namesNoRecord ? null : otherCompanyErrorCode;
}
