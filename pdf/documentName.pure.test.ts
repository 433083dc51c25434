import fc from 'fast-check';

import { documentName } from './documentName';

it.each([
  ['Tap swap', 'Sample Client', 'Estimate - Tap swap - Sample Client'],
  ['Tap swap', '', 'Estimate - Tap swap'],
  ['1/2" pipe <hot> & cold', "O'Neil", "Estimate - 1 2 pipe hot & cold - O'Neil"],
  ['50% #2 [rear]?', '山田 Åsa Müller कुमार', 'Estimate - 50 2 rear - 山田 Åsa Müller कुमार'],
  ['a\\b\nc\u202Efdp', 'Sample Ltd.', 'Estimate - a b c fdp - Sample Ltd'],
  ['../..', '🔧', 'Estimate'],
])('names %j for %j', (title, clientName, name) => {
  expect(documentName({ title, clientName })).toBe(name);
});

it('is always one short name that a file URI can hold', () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.string({ unit: 'binary-ascii', maxLength: 1 }),
    fc.constantFrom('한', '𠮷', '\uD800'),
  );
  const typed = fc.string({ unit, maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(typed, typed, (title, clientName) => {
      const name = `${documentName({ title, clientName })}.pdf`;
      expect(name).toMatch(/^Estimate[^/\\:*?"<>|%#[\]{}^`\p{C}]*\.pdf$/u);
      expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThanOrEqual(255);
      expect(decodeURIComponent(new URL(name, 'file:///').pathname)).toBe(`/${name}`);
    }),
  );
});
