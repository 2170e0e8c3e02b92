import { getFigure, getFigureRelationships, getOtherFigureId } from './dataset';
import {
  RELATIONSHIP_TYPES,
  type Figure,
  type Relationship,
  type RelationshipQualifier,
  type RelationshipType,
  type Sex,
  type VerseRef,
} from './types';

type RolesBySex = Record<Sex, string>;

function createRoles<const Male, const Female>(
  male: Male,
  female: Female,
): { male: Male; female: Female } {
  return { male, female };
}

function createSharedRole<const Role>(role: Role): { male: Role; female: Role } {
  return createRoles(role, role);
}

/** The roles of `fromId` and `toId`, by the relationship's qualifier or, without one, its type. */
const ROLES = {
  parent_child: [createRoles('father', 'mother'), createRoles('son', 'daughter')],
  legal: [createRoles('legalFather', 'legalMother'), createRoles('legalSon', 'legalDaughter')],
  adoptive: [
    createRoles('adoptiveFather', 'adoptiveMother'),
    createRoles('adoptedSon', 'adoptedDaughter'),
  ],
  spouse: [createRoles('husband', 'wife'), createRoles('husband', 'wife')],
  sibling: [createRoles('brother', 'sister'), createRoles('brother', 'sister')],
  half: [createRoles('halfBrother', 'halfSister'), createRoles('halfBrother', 'halfSister')],
  in_law: [createSharedRole('inLaw'), createSharedRole('inLaw')],
  parent_in_law: [
    createRoles('fatherInLaw', 'motherInLaw'),
    createRoles('sonInLaw', 'daughterInLaw'),
  ],
  sibling_in_law: [
    createRoles('brotherInLaw', 'sisterInLaw'),
    createRoles('brotherInLaw', 'sisterInLaw'),
  ],
  teacher_disciple: [createSharedRole('teacher'), createSharedRole('disciple')],
  forerunner: [createSharedRole('forerunner'), createSharedRole('successor')],
  prepared_the_way: [createSharedRole('preparedTheWay'), createSharedRole('wayPreparedFor')],
  successor: [createSharedRole('predecessor'), createSharedRole('successor')],
  pattern: [createSharedRole('pattern'), createSharedRole('patternFulfilled')],
  sign: [createSharedRole('sign'), createSharedRole('signFulfilled')],
  companion: [createSharedRole('companion'), createSharedRole('companion')],
} as const satisfies Record<RelationshipType | RelationshipQualifier, [RolesBySex, RolesBySex]>;

export type RelativeRole = (typeof ROLES)[keyof typeof ROLES][number][Sex];

export interface Relative {
  figure: Figure;
  role: RelativeRole;
  type: RelationshipType;
  verseRefs: VerseRef[];
}

/** Returns what `relativeId` is to the other figure of `relationship`. */
export function getRelativeRole(relationship: Relationship, relativeId: string): RelativeRole {
  const [fromRoles, toRoles] = ROLES[relationship.qualifier ?? relationship.type];
  return (relationship.fromId === relativeId ? fromRoles : toRoles)[getFigure(relativeId).sex];
}

function isBirthEdge({ type, qualifier }: Relationship): boolean {
  return type === 'parent_child' && qualifier === undefined;
}

function getBirthParentEdges(figureId: string): Relationship[] {
  return getFigureRelationships(figureId).filter(
    (edge) => isBirthEdge(edge) && edge.toId === figureId,
  );
}

function getBirthChildEdges(figureId: string): Relationship[] {
  return getFigureRelationships(figureId).filter(
    (edge) => isBirthEdge(edge) && edge.fromId === figureId,
  );
}

/** Returns the mother's figure id or, when she is not a figure, her name. */
function findMotherKey(figureId: string): string | undefined {
  const edges = getBirthParentEdges(figureId);
  const motherEdge = edges.find((edge) => getFigure(edge.fromId).sex === 'female');
  return motherEdge?.fromId ?? edges.find((edge) => edge.motherName)?.motherName;
}

export function haveDifferentMothers(firstId: string, secondId: string): boolean {
  const [firstMother, secondMother] = [findMotherKey(firstId), findMotherKey(secondId)];
  return firstMother !== undefined && secondMother !== undefined && firstMother !== secondMother;
}

/** Finds the figures that share a parent with `figureId`, each citing both parent edges. */
function deriveSiblings(figureId: string, excludedIds: string[]): Relative[] {
  const siblingsById = new Map<string, Relative>();
  for (const parentEdge of getBirthParentEdges(figureId)) {
    for (const { toId: siblingId, verseRefs } of getBirthChildEdges(parentEdge.fromId)) {
      if (siblingId === figureId || excludedIds.includes(siblingId) || siblingsById.has(siblingId))
        continue;
      const figure = getFigure(siblingId);
      const [roles] = haveDifferentMothers(figureId, siblingId) ? ROLES.half : ROLES.sibling;
      siblingsById.set(siblingId, {
        figure,
        role: roles[figure.sex],
        type: 'sibling',
        verseRefs: removeDuplicateRefs([
          ...parentEdge.verseRefs.slice(0, 1),
          ...verseRefs.slice(0, 1),
        ]),
      });
    }
  }
  return [...siblingsById.values()];
}

function removeDuplicateRefs(verseRefs: VerseRef[]): VerseRef[] {
  return [...new Map(verseRefs.map((ref) => [JSON.stringify(ref), ref])).values()];
}

/** Orders parents, spouses, children, then the remaining types. */
function getSortIndex(relationship: Relationship, figureId: string): number {
  const isChild = relationship.type === 'parent_child' && relationship.fromId === figureId;
  return isChild
    ? RELATIONSHIP_TYPES.indexOf('spouse') + 0.5
    : RELATIONSHIP_TYPES.indexOf(relationship.type);
}

/** Lists everyone related to `figureId`, labelled from that figure's side. */
export function getRelatives(figureId: string): Relative[] {
  const stated = getFigureRelationships(figureId)
    .sort((first, second) => getSortIndex(first, figureId) - getSortIndex(second, figureId))
    .map((relationship): Relative => {
      const relativeId = getOtherFigureId(relationship, figureId);
      const { type, verseRefs } = relationship;
      return {
        figure: getFigure(relativeId),
        role: getRelativeRole(relationship, relativeId),
        type,
        verseRefs,
      };
    });

  const siblingIndex = RELATIONSHIP_TYPES.indexOf('sibling');
  const isCloseFamily = ({ type }: Relative): boolean =>
    RELATIONSHIP_TYPES.indexOf(type) <= siblingIndex;
  const statedSiblingIds = stated
    .filter(({ type }) => type === 'sibling')
    .map(({ figure }) => figure.id);
  return [
    ...stated.filter(isCloseFamily),
    ...deriveSiblings(figureId, statedSiblingIds),
    ...stated.filter((relative) => !isCloseFamily(relative)),
  ];
}
