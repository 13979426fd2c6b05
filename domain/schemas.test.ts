import { expect, test } from 'vitest';

import { nameSchema, noteSchema } from './schemas';

test.each(['\u200b', ' \u200d\u2060 ', '\u00ad', '\u3164', '\u2800', '\ufe0f', '\u202e\u0000', '\u{e0020}'])(
  'text of the invisible characters %j is blank',
  (text) => {
    expect(nameSchema.safeParse(text).error.issues).toMatchObject([{ code: 'too_small' }]);
    expect(noteSchema.parse(text)).toBeNull();
  },
);

test.each(['José Peña', '李', '7', '-', '👷\u200d♀\ufe0f'])('the name %j is kept', (name) => {
  expect(nameSchema.parse(` ${name}\n`)).toBe(name);
});
