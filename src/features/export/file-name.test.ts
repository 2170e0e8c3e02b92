import { assert, property, string } from 'fast-check';

import { createPdfFileName } from './file-name';

it.each([
  ['Ruth’s family', 'Ruth’s family.pdf'],
  ['<b>Ruth</b> / "Q&A"', 'b Ruth b Q&A.pdf'],
  ['../../notes', 'notes.pdf'],
  ['  Week 1:\n100% faith? #2 ', 'Week 1 100 faith 2.pdf'],
  ['Noe\u0301mi', 'Noémi.pdf'],
  ['רות ונעמי', 'רות ונעמי.pdf'],
  ['a\u202Efdp.exe', 'a fdp exe.pdf'],
])('converts %j to %j', (title, expected) => {
  expect(createPdfFileName(title, 'Study set')).toBe(expected);
});

it.each(['', '...', '❤️', ' - '])('uses the default title for %j', (title) => {
  expect(createPdfFileName(title, 'Study set')).toBe('Study set.pdf');
});

it('stays within 255 bytes for a title of 4-byte letters', () => {
  expect(Buffer.byteLength(createPdfFileName('𐤀'.repeat(80), 'Study set'))).toBeLessThan(256);
});

it('never contains a separator, a reserved character or a control character', () => {
  assert(
    property(string({ unit: 'binary-ascii' }), (title) => {
      expect(createPdfFileName(title, 'Study set')).toMatch(/^[^<>:"/\\|?*%#.\p{C}]+\.pdf$/u);
    }),
  );
});
