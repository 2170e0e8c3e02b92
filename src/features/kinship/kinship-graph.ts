import { dataset } from '@/dataset/dataset';
import type {
  FamilyLink,
  Relationship,
  RelationshipQualifier,
  RelationshipType,
} from '@/dataset/types';

import { getLinealTerm, type Term } from './terms';

/**
 * `up`, `down` and `across` lead to an ancestor, a descendant and a sibling or other relative.
 * `other` is no family tie at all.
 */
export type StepType = 'up' | 'down' | 'across' | 'marriage' | 'other';

/** A relationship or family link, traversed in one direction. */
export interface Step {
  fromId: string;
  toId: string;
  type: StepType;
  /** What `fromId` is to `toId`. */
  term: Term;
  /** The generations that an `up` or `down` step spans. Null when unknown and for other types. */
  generationCount: number | null;
  /** The relationship or family link that the step traverses. */
  source: Relationship | FamilyLink;
}

/** The step from a record's `fromId` to its `toId`, and the term of the opposite step. */
type StepDefinition = [type: StepType, term: Term, inverseTerm: Term];

const DEFINITIONS: Record<
  RelationshipType | RelationshipQualifier | Exclude<FamilyLink['type'], 'descent'>,
  StepDefinition
> = {
  parent_child: ['down', 'parent', 'child'],
  legal: ['down', 'legalParent', 'legalChild'],
  adoptive: ['down', 'adoptiveParent', 'adoptedChild'],
  sibling: ['across', 'sibling', 'sibling'],
  half: ['across', 'halfSibling', 'halfSibling'],
  cousin: ['across', 'cousin', 'cousin'],
  relative: ['across', 'relative', 'relative'],
  spouse: ['marriage', 'spouse', 'spouse'],
  parent_in_law: ['marriage', 'parentInLaw', 'childInLaw'],
  sibling_in_law: ['marriage', 'siblingInLaw', 'siblingInLaw'],
  in_law: ['marriage', 'relativeByMarriage', 'relativeByMarriage'],
  relative_by_marriage: ['marriage', 'relativeByMarriage', 'relativeByMarriage'],
  teacher_disciple: ['other', 'teacher', 'disciple'],
  companion: ['other', 'companion', 'companion'],
  forerunner: ['other', 'predecessor', 'successor'],
  successor: ['other', 'predecessor', 'successor'],
  prepared_the_way: ['other', 'preparedTheWayFor', 'announcedBy'],
  pattern: ['other', 'foreshadows', 'foreshadowedBy'],
  sign: ['other', 'signOf', 'fulfillsSignOf'],
};

function createStepPair(
  source: Relationship | FamilyLink,
  [type, term, inverseTerm]: StepDefinition,
  generationCount: number | null,
): [Step, Step] {
  const { fromId, toId } = source;
  const shared = { generationCount, source };
  return [
    { ...shared, fromId, toId, type, term },
    {
      ...shared,
      fromId: toId,
      toId: fromId,
      type: type === 'down' ? 'up' : type,
      term: inverseTerm,
    },
  ];
}

function createRelationshipSteps(relationship: Relationship): [Step, Step] {
  const { type, qualifier } = relationship;
  return createStepPair(
    relationship,
    DEFINITIONS[qualifier ?? type],
    type === 'parent_child' ? 1 : null,
  );
}

function createLinkSteps(link: FamilyLink): [Step, Step] {
  if (link.type !== 'descent') return createStepPair(link, DEFINITIONS[link.type], null);
  const generationCount = link.viaNames ? link.viaNames.length + 1 : null;
  const ancestorTerm = getLinealTerm('ancestor', generationCount);
  const descendantTerm = getLinealTerm('descendant', generationCount);
  return createStepPair(link, ['down', ancestorTerm, descendantTerm], generationCount);
}

const stepsByFigureId = new Map<string, Step[]>();
const inverseSteps = new Map<Step, Step>();

for (const [forward, backward] of [
  ...dataset.relationships.map(createRelationshipSteps),
  ...dataset.familyLinks.map(createLinkSteps),
]) {
  inverseSteps.set(forward, backward).set(backward, forward);
  for (const step of [forward, backward]) {
    stepsByFigureId.set(step.fromId, [...getSteps(step.fromId), step]);
  }
}

/** Returns the steps that start at `figureId`, in dataset order. */
export function getSteps(figureId: string): Step[] {
  return stepsByFigureId.get(figureId) ?? [];
}

export function reverseChain(chain: Step[]): Step[] {
  return chain.flatMap((step) => inverseSteps.get(step) ?? []).reverse();
}

export function listFigureIds(chain: Step[]): string[] {
  return chain.flatMap(({ fromId, toId }, index) => (index === 0 ? [fromId, toId] : [toId]));
}

export function isFamilyStep({ type }: Step): boolean {
  return type !== 'other';
}

/** True for descent and for siblings and relatives, including legal and adoptive parenthood. */
export function isBloodlineStep({ type }: Step): boolean {
  return type === 'up' || type === 'down' || type === 'across';
}

/** True for descent over an unrecorded number of generations, such as membership of a tribe. */
export function isUnknownDescent({ type, generationCount }: Step): boolean {
  return (type === 'up' || type === 'down') && generationCount === null;
}

export function getFamilyLink({ source }: Step): FamilyLink | undefined {
  return 'quotation' in source ? source : undefined;
}
