import type { Lifespan } from '@/dataset/types';

import { checkEditedDataset, createVerseRef } from '../test-support';

function checkEditedLifespan(figureId: string, fields: Partial<Lifespan>) {
  return checkEditedDataset((dataset) => {
    dataset.lifespans = dataset.lifespans.map((lifespan) =>
      lifespan.figureId === figureId ? { ...lifespan, ...fields } : lifespan,
    );
  });
}

it.each([
  ['a number that the verse lacks', 'methuselah', { yearsLived: 996 }],
  ["part of the verse's number", 'methuselah', { yearsLived: 900 }],
  [
    "another figure's verse",
    'methuselah',
    { yearsLived: 930, yearsLivedVerseRefs: [createVerseRef('GEN', 5, 5)] },
  ],
  ['a sum with no equation', 'eber', { yearsLived: 464, note: undefined }],
])('rejects yearsLived that is %s', (_, figureId, fields) => {
  expect(checkEditedLifespan(figureId, fields)).toEqual([
    `lifespan of ${figureId}: the cited verses do not give yearsLived ${fields.yearsLived}`,
  ]);
});

it.each([
  ['a term that the verses lack', 135, '205 − 70 + 0 = 135'],
  ['wrong arithmetic', 140, '205 − 75 = 140'],
  ['a result other than fatherAge', 130, '205 − 75 = 131'],
])('rejects a derivation with %s', (_, fatherAge, derivation) => {
  expect(checkEditedLifespan('abraham', { fatherAge, derivation })).toEqual([
    `lifespan of abraham: the cited verses do not give fatherAge ${fatherAge}`,
  ]);
});

it('rejects a null fatherAge after the first lifespan', () => {
  expect(checkEditedLifespan('seth', { fatherAge: null })).toEqual([
    "lifespan of seth: fatherAge null is not within the father's life",
  ]);
});

it('rejects a skipped generation', () => {
  expect(checkEditedDataset(({ lifespans }) => lifespans.splice(1, 1))).toEqual([
    'lifespan of enosh: follows adam, who is not the parent',
  ]);
});
