import fc from 'fast-check';
import { expect, test } from 'vitest';

import { KeyboardScanBuffer } from './KeyboardScanBuffer';

const scanArbitrary = fc.record({
  code: fc.constantFrom('T-1', 'T-12', '2', 'https://tools.example.com/t/AAAAAAAAAA'),
  submitCount: fc.constantFrom(1, 2),
  isClearIgnored: fc.boolean(),
});

test('each scan yields its code once, with a repeated Enter key and an ignored clear', () => {
  fc.assert(
    fc.property(fc.array(scanArbitrary, { minLength: 60 }), (scans) => {
      const buffer = new KeyboardScanBuffer();
      const codes = [];
      let text = '';
      for (const { code, submitCount, isClearIgnored } of scans) {
        text += code;
        for (let index = 0; index < submitCount; index += 1) codes.push(buffer.consumeText(text));
        if (buffer.shouldClearInput() && !isClearIgnored) text = '';
        if (!isClearIgnored) expect(text.length).toBeLessThanOrEqual(256);
      }
      expect(codes.filter(Boolean)).toEqual(scans.map(({ code }) => code));
    }),
    { seed: 1 },
  );
});
