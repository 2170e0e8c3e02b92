import { getRelatives } from './relatives';
import { formatVerseRef } from './verse-ref';

function findRelatives(figureId: string, relativeId: string) {
  return getRelatives(figureId).filter(({ figure }) => figure.id === relativeId);
}

test.each([
  ['obed', 'ruth', ['mother']],
  ['ruth', 'obed', ['son']],
  ['ruth', 'boaz', ['husband']],
  ['ruth', 'naomi', ['motherInLaw', 'companion']],
  ['judah', 'tamar-mother-of-perez', ['daughterInLaw']],
  ['jesus', 'peter', ['disciple']],
  ['peter', 'jesus', ['teacher']],
  ['jesus', 'joseph-husband-of-mary', ['legalFather']],
  ['mordecai', 'esther', ['adoptedDaughter']],
  ['abraham', 'sarah', ['wife', 'halfSister']],
  ['jesus', 'john-the-baptist', ['preparedTheWay']],
  ['seth', 'cain', ['brother']],
  ['cain', 'abel', ['brother']],
  ['isaac', 'ishmael', ['halfBrother']],
  ['dan', 'naphtali', ['brother']],
  ['dan', 'gad-son-of-jacob', ['halfBrother']],
  ['solomon', 'absalom', ['halfBrother']],
])('from the side of %s, %s is %j', (figureId, relativeId, expectedRoles) => {
  expect(findRelatives(figureId, relativeId).map(({ role }) => role)).toEqual(expectedRoles);
});

test('cites both parent edges for a derived sibling', () => {
  const [cain] = findRelatives('seth', 'cain');

  expect(cain?.verseRefs.map(formatVerseRef)).toEqual(['Genesis 5:3', 'Genesis 4:1']);
});

test('lists parents, then spouses, then children, then siblings', () => {
  const roles = getRelatives('isaac').map(({ role }) => role);

  expect(roles).toEqual(['father', 'mother', 'wife', 'son', 'son', 'halfBrother']);
});
