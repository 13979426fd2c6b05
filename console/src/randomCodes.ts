import { encodeLabelCode, LABEL_CODE_LENGTH } from '@/domain/codes/labelCodes';

export function createRandomCode(length = LABEL_CODE_LENGTH): string {
  return encodeLabelCode(crypto.getRandomValues(new Uint8Array(length)));
}
