import { checkEditedRecord } from '../test-support';

it.each([
  ['no figures', { figureIds: [] }, 'validation.noFigures'],
  ['a repeated figure', { figureIds: ['ruth', 'ruth'] }, 'validation.duplicateFigure'],
  ['an 81-character title', { title: 'a'.repeat(81) }, 'validation.titleTooLong'],
  ['a 201-character theme', { theme: 'a'.repeat(201) }, 'validation.themeTooLong'],
])('rejects a lesson with %s', (_, fields, expectedReason) => {
  expect(checkEditedRecord('starterLessons', 'ruths-family', fields)).toEqual([
    `ruths-family: not a valid study set (${expectedReason})`,
  ]);
});
