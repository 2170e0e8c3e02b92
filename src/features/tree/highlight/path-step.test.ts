import { formatVerseRef } from '@/dataset/verse-ref';

import { describePathStep } from './path-step';
import { LINEAGE_PATH } from './tree-path';

it('cites the verse that states a generation', () => {
  const { title, verseRef } = describePathStep(
    LINEAGE_PATH,
    LINEAGE_PATH.figureIds.indexOf('boaz'),
  );

  expect([title, formatVerseRef(verseRef)]).toEqual(['Boaz, son of Salmon', 'Ruth 4:21']);
});

it('marks only the step from Joseph to Jesus as legal', () => {
  const steps = LINEAGE_PATH.figureIds.map((_id, index) => describePathStep(LINEAGE_PATH, index));

  expect(steps.filter(({ isLegal }) => isLegal).map(({ title }) => title)).toEqual([
    'Jesus, legal son of Joseph',
  ]);
});

it.each([
  ['obed', 'ruth', 'parent_child:ruth:obed', 'Ruth, mother of Obed'],
  ['naomi', 'ruth', 'in_law:naomi:ruth', 'Ruth, daughter-in-law of Naomi'],
  ['moses', 'joshua', 'forerunner:moses:joshua', 'Joshua, successor of Moses'],
  ['adam', 'jesus', 'forerunner:adam:jesus', 'Jesus, foreshadowed by Adam'],
  [
    'jesus',
    'john-the-baptist',
    'forerunner:john-the-baptist:jesus',
    'John, who prepared the way for Jesus',
  ],
  ['eve', 'adam', null, 'Adam, the first man'],
])('titles the step from %s to %s', (fromId, toId, relationshipId, expectedTitle) => {
  const path = { figureIds: [fromId, toId], relationshipIds: [relationshipId] };

  expect(describePathStep(path, 1).title).toBe(expectedTitle);
});
