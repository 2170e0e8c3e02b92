import { containsName } from './scripture';

it.each([
  ['Jesus’ feet', 'Jesus', true],
  ['the son of Bath-sheba.', 'Bath-sheba', true],
  ['Daniel answered', 'Dan', false],
  ['set a mark upon him', 'Mark', false],
])('containsName("%s", "%s") is %s', (text, name, expected) => {
  expect(containsName(text, name)).toBe(expected);
});
