import { deriveRecordId } from '@/domain/records/recordIds';

/** Returns the `signInAddresses` ID of a normalised email address or phone number. */
export function getAddressId(address: string): string {
  return deriveRecordId(address, 'signInAddresses');
}
