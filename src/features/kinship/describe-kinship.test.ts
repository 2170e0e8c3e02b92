import { describeKinship } from './describe-kinship';

const JACOB = 'jacob-son-of-isaac';
const MARY = 'mary-mother-of-jesus';
const TAMAR = 'tamar-mother-of-perez';

describe('headline', () => {
  it.each([
    ['ruth', 'david', 'Ruth is David’s great-grandmother.'],
    ['david', 'ruth', 'David is Ruth’s great-grandson.'],
    ['adam', 'noah', 'Adam is Noah’s ancestor, 9 generations apart.'],
    [MARY, 'jesus', 'Mary is Jesus’s mother.'],
    ['joseph-husband-of-mary', 'jesus', 'Joseph is Jesus’s legal father.'],
    [JACOB, 'ishmael', 'Jacob is Ishmael’s nephew.'],
    ['miriam', 'moses', 'Miriam is Moses’s sister.'],
    ['reuben', 'judah', 'Reuben is Judah’s brother.'],
    ['dan', 'naphtali', 'Dan is Naphtali’s brother.'],
    ['dan', 'asher', 'Dan is Asher’s half-brother.'],
    ['absalom', 'solomon', 'Absalom is Solomon’s half-brother.'],
    ['peter', 'andrew', 'Peter is Andrew’s brother.'],
    ['perez', 'jochebed', 'Perez is Jochebed’s first cousin.'],
    ['perez', 'moses', 'Perez is Moses’s first cousin once removed.'],
    ['hezron-son-of-perez', 'moses', 'Hezron is Moses’s second cousin.'],
    ['esau', 'david', 'Esau is David’s distant relative.'],
    ['naomi', 'ruth', 'Naomi is Ruth’s mother-in-law.'],
    ['rahab', 'ruth', 'Rahab is Ruth’s mother-in-law.'],
    ['jonathan-son-of-saul', 'david', 'Jonathan is David’s brother-in-law.'],
    ['bathsheba', 'absalom', 'Bathsheba is Absalom’s stepmother.'],
    ['sarah', 'hagar', 'Sarah and Hagar both married Abraham.'],
    ['salmon', 'rahab', 'Salmon and Rahab are the parents of Boaz.'],
    ['jonah', 'jesus', 'Jonah is a sign that points to Jesus.'],
    ['job', 'paul', 'This tree records no chain between Job and Paul.'],
  ])('names %s and %s: %s', (fromId, toId, expected) => {
    expect(describeKinship(fromId, toId).headline).toBe(expected);
  });

  it.each([
    ['sarah', 'abraham', 'Sarah is Abraham’s wife and half-sister.'],
    [JACOB, 'laban', 'Jacob is Laban’s nephew and son-in-law.'],
    ['leah', 'rebekah', 'Leah is Rebekah’s niece and daughter-in-law.'],
    ['judah', 'benjamin', 'Judah is Benjamin’s half-brother and first cousin.'],
    ['saul-king-of-israel', 'david', 'Saul is David’s father-in-law and distant relative.'],
  ])('joins the two family ties of %s and %s', (fromId, toId, expected) => {
    expect(describeKinship(fromId, toId).headline).toBe(expected);
  });

  it.each([
    ['lot', 'abraham', 'Lot is Abraham’s nephew.'],
    ['lot', 'isaac', 'Lot is Isaac’s first cousin.'],
    ['rebekah', 'isaac', 'Rebekah is Isaac’s wife and first cousin once removed.'],
    ['esther', 'mordecai', 'Esther is Mordecai’s cousin and adopted daughter.'],
    ['mark', 'barnabas', 'Mark is Barnabas’s cousin.'],
    ['elizabeth', MARY, 'Elizabeth is Mary’s relative.'],
    ['john-the-baptist', 'jesus', 'John is Jesus’s relative.'],
    ['elizabeth', 'aaron', 'Elizabeth is Aaron’s descendant.'],
  ])('uses the family link between %s and %s', (fromId, toId, expected) => {
    expect(describeKinship(fromId, toId).headline).toBe(expected);
  });

  it('distinguishes namesakes', () => {
    expect(describeKinship('jacob-son-of-matthan', JACOB).headline).toBe(
      'Jacob (son of Matthan) is the descendant of Jacob (son of Isaac), 40 generations apart.',
    );
  });
});

describe('second ties', () => {
  it.each([
    ['judah', TAMAR, ['Judah and Tamar are the parents of Perez.']],
    ['leah', 'rachel', ['Leah and Rachel both married Jacob.']],
    ['naomi', 'ruth', ['Naomi is Ruth’s companion.']],
    ['john-the-baptist', 'jesus', ['John prepared the way for Jesus.']],
  ])('mentions the other tie of %s and %s', (fromId, toId, expected) => {
    expect(describeKinship(fromId, toId).otherSentences).toEqual(expected);
  });

  it.each([
    ['abraham', 'isaac'],
    ['adam', 'eve'],
    ['cain', 'abel'],
    ['laban', 'rebekah'],
    [TAMAR, 'perez'],
  ])('does not restate the tie of %s and %s', (fromId, toId) => {
    expect(describeKinship(fromId, toId).ties).toHaveLength(1);
  });

  it('ranks a direct tie above a common tribal ancestor', () => {
    const { ties } = describeKinship('paul', 'barnabas');

    expect(ties.map(({ label }) => label)).toEqual(['Companion', 'Distant relative']);
  });
});

describe('explanation', () => {
  it.each([
    [JACOB, 'ishmael', 'Jacob is Isaac’s son. Isaac is Ishmael’s half-brother.'],
    ['lot', 'abraham', 'Lot is Terah’s grandson. Terah is Abraham’s father.'],
    [MARY, 'james-brother-of-jesus', 'Mary is Jesus’s mother. Jesus is James’s brother.'],
    [MARY, 'david', 'Mary is Joseph’s wife. Joseph is David’s descendant, 30 generations apart.'],
    ['peter', 'paul', 'Peter is Mark’s companion. Mark is Paul’s companion.'],
  ])('states the parts of the chain from %s to %s', (fromId, toId, expected) => {
    expect(describeKinship(fromId, toId).ties[0]?.explanation.join(' ')).toBe(expected);
  });

  it('does not present a chain through a disciple as family', () => {
    expect(describeKinship('peter', 'david')).toMatchObject({
      headline: 'Peter and David are connected through Jesus.',
      ties: [
        {
          kind: 'other',
          caveats: expect.arrayContaining(['This tree records no family tie between them.']),
        },
      ],
    });
  });
});

describe('caveats', () => {
  it.each([
    ['david', 'jesus', 'The step between Joseph and Jesus is legal, not by birth.'],
    ['esther', 'benjamin', 'The step between Mordecai and Esther is by adoption, not by birth.'],
    ['salmon', 'rahab', 'This tree records no marriage between them.'],
    ['elizabeth', MARY, 'Scripture does not say how closely they are related.'],
    [
      'terah',
      'isaac',
      'This tree records 2 lines of descent between them. None is shorter than this one.',
    ],
  ])('qualifies the chain from %s to %s', (fromId, toId, expected) => {
    expect(describeKinship(fromId, toId).ties[0]?.caveats).toContain(expected);
  });

  it('has none for a mother and her son', () => {
    expect(describeKinship(MARY, 'jesus').ties[0]?.caveats).toEqual([]);
  });
});
