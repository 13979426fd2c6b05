import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { v4 as createRandomUuid } from 'uuid';

import { encodeLabelCode, LABEL_CODE_LENGTH } from '@/domain/codes/labelCodes';

/** Returns a random source whose values depend only on `seed`. */
export function createRandom(seed) {
  const generator = mersenne(seed);
  const random = {
    getFraction: () => uniformFloat64(generator),
    /** Both bounds are inclusive. */
    getInteger: (minimum, maximum) => uniformInt(generator, minimum, maximum),
    getBoolean: (probability = 0.5) => random.getFraction() < probability,
    getBytes: (length) => Uint8Array.from({ length }, () => random.getInteger(0, 255)),
    /** Returns undefined for an empty array. */
    pickOne: (values) => values[Math.floor(random.getFraction() * values.length)],
    /** Returns from 1 to `maxCount` distinct elements, or none for an empty array. */
    pickSome: (values, maxCount) =>
      values.length === 0
        ? []
        : [...new Set(Array.from({ length: random.getInteger(1, maxCount) }, () => random.pickOne(values)))],
    createUuid: () => createRandomUuid({ random: random.getBytes(16) }),
    createLabelCode: () => encodeLabelCode(random.getBytes(LABEL_CODE_LENGTH)),
  };
  return random;
}
