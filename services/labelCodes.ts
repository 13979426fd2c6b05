import { getRandomBytes } from 'expo-crypto';

import { encodeLabelCode, LABEL_CODE_LENGTH } from '@/domain/codes/labelCodes';

export function createLabelCode(): string {
  return encodeLabelCode(getRandomBytes(LABEL_CODE_LENGTH));
}
