import { getFigure, getRelationship } from '@/dataset/dataset';
import { getRelativeRole } from '@/dataset/relatives';
import type { VerseRef } from '@/dataset/types';
import { i18n } from '@/i18n';

import { getItemAt } from '../get-item-at';

import type { TreePath } from './tree-path';

export interface PathStep {
  /** Such as "Boaz, son of Salmon". */
  title: string;
  /** The verse that states the relationship or, without one, introduces the figure. */
  verseRef: VerseRef;
  isLegal: boolean;
}

/** Describes the figure at `index` by their relationship to the previous figure of `path`. */
export function describePathStep(path: TreePath, index: number): PathStep {
  const { id, name, disambiguator, verseRefs } = getFigure(getItemAt(path.figureIds, index));
  const relationshipId = index === 0 ? null : getItemAt(path.relationshipIds, index - 1);
  if (relationshipId === null) {
    return {
      title: i18n.t('figureName', { name, disambiguator }),
      verseRef: getItemAt(verseRefs, 0),
      isLegal: false,
    };
  }

  const relationship = getRelationship(relationshipId);
  const role = getRelativeRole(relationship, id);
  // A role that does not fit "role of name" has a `path.step_<role>` text of its own.
  const title = i18n.t('tree:path.step', {
    context: role,
    name,
    role: i18n.t(`figure:relativeRole.${role}`).toLowerCase(),
    previousName: getFigure(getItemAt(path.figureIds, index - 1)).name,
  });
  return {
    title,
    verseRef: getItemAt(relationship.verseRefs, 0),
    isLegal: relationship.qualifier === 'legal',
  };
}
