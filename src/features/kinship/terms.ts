/** Terms that the text expresses as a verb phrase ("foreshadows") instead of a noun ("mother"). */
const VERB_TERMS = [
  'preparedTheWayFor',
  'announcedBy',
  'foreshadows',
  'foreshadowedBy',
  'signOf',
  'fulfillsSignOf',
] as const;

/** Indexed by the generation count minus 1. */
const LINEAL_TERMS = {
  ancestor: ['parent', 'grandparent', 'greatGrandparent', 'greatGreatGrandparent'],
  descendant: ['child', 'grandchild', 'greatGrandchild', 'greatGreatGrandchild'],
} as const;

/** Indexed by the difference in generations minus 1. */
const UNCLE_TERMS = ['uncle', 'greatUncle', 'greatGreatUncle'] as const;
const NEPHEW_TERMS = ['nephew', 'greatNephew', 'greatGreatNephew'] as const;

/** Indexed by the generations from the common ancestor to the nearer cousin, minus 2. */
const COUSIN_TERMS = ['firstCousin', 'secondCousin', 'thirdCousin'] as const;
const COUSIN_REMOVALS = [undefined, 'once', 'twice', 'threeTimes'] as const;

export type VerbTerm = (typeof VERB_TERMS)[number];
export type CousinRemoval = NonNullable<(typeof COUSIN_REMOVALS)[number]>;

/** What one person is to another. The text picks the word by sex: `uncle` is also "aunt". */
export type Term =
  | VerbTerm
  | keyof typeof LINEAL_TERMS
  | (typeof LINEAL_TERMS)[keyof typeof LINEAL_TERMS][number]
  | (typeof UNCLE_TERMS | typeof NEPHEW_TERMS | typeof COUSIN_TERMS)[number]
  | 'legalParent'
  | 'legalChild'
  | 'adoptiveParent'
  | 'adoptedChild'
  | 'sibling'
  | 'halfSibling'
  | 'cousin'
  | 'relative'
  | 'distantRelative'
  | 'spouse'
  | 'coSpouse'
  | 'coParent'
  | 'stepparent'
  | 'stepchild'
  | 'parentInLaw'
  | 'childInLaw'
  | 'siblingInLaw'
  | 'relativeByMarriage'
  | 'teacher'
  | 'disciple'
  | 'companion'
  | 'predecessor'
  | 'successor';

export interface Relation {
  term: Term;
  /** Set for `ancestor` and `descendant`, when every generation is recorded. */
  generationCount?: number;
  removal?: CousinRemoval;
}

export function isVerbTerm(term: Term): term is VerbTerm {
  return VERB_TERMS.some((verbTerm) => verbTerm === term);
}

export function getLinealTerm(
  role: keyof typeof LINEAL_TERMS,
  generationCount: number | null,
): Term {
  return generationCount === null ? role : (LINEAL_TERMS[role][generationCount - 1] ?? role);
}

/** Names a subject `subjectDepth` generations below an ancestor shared with the other person. */
export function getCollateralRelation(subjectDepth: number, otherDepth: number): Relation {
  const nearerDepth = Math.min(subjectDepth, otherDepth);
  const difference = Math.abs(subjectDepth - otherDepth);
  if (nearerDepth === 1) {
    if (difference === 0) return { term: 'sibling' };
    const terms = subjectDepth === 1 ? UNCLE_TERMS : NEPHEW_TERMS;
    return { term: terms[difference - 1] ?? 'distantRelative' };
  }
  const term = COUSIN_TERMS[nearerDepth - 2];
  return term !== undefined && difference < COUSIN_REMOVALS.length
    ? { term, removal: COUSIN_REMOVALS[difference] }
    : { term: 'distantRelative' };
}
