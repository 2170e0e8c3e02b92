import { findAliveAtBirth, lives } from './lives';

const getLife = (name: string) => lives.find(({ figure }) => figure.name === name)!;
const getAliveNames = (name: string) =>
  findAliveAtBirth(getLife(name)).map(({ figure }) => figure.name);

test.each([
  ['Adam', 0],
  ['Lamech', 874],
  ['Noah', 1056],
  ['Shem', 1558],
  ['Abraham', 2008],
  ['Joseph', 2259],
])('%s is born in year %d', (name, expectedYear) => {
  expect(getLife(name).birthYear).toBe(expectedYear);
});

test('Adam is alive when Lamech is born', () => {
  expect(getAliveNames('Lamech')).toContain('Adam');
});

test('Adam, Seth and Enoch are gone when Noah is born', () => {
  expect(getAliveNames('Noah')).toEqual([
    'Enosh',
    'Kenan',
    'Mahalalel',
    'Jared',
    'Methuselah',
    'Lamech',
  ]);
});
