import { createRandomCode } from '@/console/src/randomCodes';
import { formatLabelUrl } from '@/domain/codes/labelCodes';

import type { LabelContent } from './labelContents';

/** Returns labels with new random codes. Nothing is stored until someone links one or registers a tool with it. */
export function createSpareLabels(labelCount: number, linkHost: string): LabelContent[] {
  return Array.from({ length: labelCount }, () => {
    const code = createRandomCode();
    const url = formatLabelUrl(linkHost, 'tool', code);
    return { id: code, identifier: code, name: '', detail: '', code: '', url };
  });
}
