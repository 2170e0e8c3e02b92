import { countCodePoints, noteFieldsSchema, studySetFieldsSchema } from './study-data-rules';

const studySet = { title: 'Ruth', theme: '', figureIds: ['ruth'] };
const createFigureIds = (length: number) => Array.from({ length }, (_, index) => `id-${index}`);

it('counts an emoji as one code point and a combining mark as another', () => {
  expect(countCodePoints('🙏e\u0301')).toBe(3);
});

it('accepts a note of 10,000 emoji', () => {
  expect(noteFieldsSchema.safeParse({ body: '🙏'.repeat(10_000), figureId: null }).success).toBe(
    true,
  );
});

it.each([
  [' \r\n\t', 'validation.noteEmpty'],
  ['a'.repeat(10_001), 'validation.noteTooLong'],
])('rejects invalid note body %#', (body, expectedMessage) => {
  const { error } = noteFieldsSchema.safeParse({ body, figureId: null });

  expect(error?.issues).toMatchObject([{ message: expectedMessage }]);
});

it('accepts a set at every limit, and trims its title', () => {
  const fields = {
    title: '🙏'.repeat(80),
    theme: '🌾'.repeat(200),
    figureIds: createFigureIds(60),
  };

  expect(studySetFieldsSchema.parse({ ...fields, title: ` ${fields.title} ` })).toEqual(fields);
});

it.each([
  ['validation.titleEmpty', { title: '  ' }],
  ['validation.titleTooLong', { title: 'a'.repeat(81) }],
  ['validation.themeTooLong', { theme: 'a'.repeat(201) }],
  ['validation.noFigures', { figureIds: [] }],
  ['validation.tooManyFigures', { figureIds: createFigureIds(61) }],
  ['validation.duplicateFigure', { figureIds: ['ruth', 'ruth'] }],
])('rejects a set with %s', (expectedMessage, fields) => {
  const { error } = studySetFieldsSchema.safeParse({ ...studySet, ...fields });

  expect(error?.issues).toMatchObject([{ message: expectedMessage }]);
});
