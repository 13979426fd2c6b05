const DIGIT_COUNT = 4;

/** Returns a function that yields `<prefix>-0001`, `<prefix>-0002` and so on, without those that are taken. */
export function createNumberGenerator(
  prefix: 'TL' | 'MAT',
  isTaken: (identifier: string) => boolean,
): () => string {
  let counter = 0;
  return () => {
    for (;;) {
      counter += 1;
      const identifier = `${prefix}-${String(counter).padStart(DIGIT_COUNT, '0')}`;
      if (!isTaken(identifier)) return identifier;
    }
  };
}
