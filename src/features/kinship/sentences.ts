import { getFigure } from '@/dataset/dataset';
import type { Figure } from '@/dataset/types';
import { i18n } from '@/i18n';

import { listFigureIds, type Step } from './kinship-graph';
import { findRelation } from './relation';
import { splitIntoSegments } from './segments';
import { isVerbTerm, type Relation } from './terms';

const t = i18n.getFixedT(null, 'kinship');

export type NameFormatter = (figureId: string) => string;

/** Returns a formatter that adds the disambiguator to namesakes within `figureIds`. */
export function createNameFormatter(figureIds: string[]): NameFormatter {
  const figures = figureIds.map(getFigure);
  return (figureId) => {
    const { name, disambiguator } = getFigure(figureId);
    const isAmbiguous = figures.some((other) => other.name === name && other.id !== figureId);
    return isAmbiguous ? t('namesake', { name, disambiguator }) : name;
  };
}

export function getEndIds(chain: Step[]): [subjectId: string, otherId: string] {
  const [subjectId, otherId] = [chain[0]?.fromId, chain.at(-1)?.toId];
  if (subjectId === undefined || otherId === undefined) throw new Error('chain must not be empty');
  return [subjectId, otherId];
}

/** Returns "great-grandmother", "first cousin once removed" or a verb phrase. */
export function formatTerm({ term, removal }: Relation, { sex }: Figure): string {
  const word = t(`term.${term}`, { context: sex === 'female' ? sex : undefined });
  return removal ? t(`removal.${removal}`, { cousin: word }) : word;
}

/** Returns the words between two names of a chain, such as "mother of". */
export function formatStepLabel({ term, fromId }: Step): string {
  const role = formatTerm({ term }, getFigure(fromId));
  return isVerbTerm(term) ? role : t('stepLabel', { role });
}

/** Returns "Ruth is Obed’s mother." for the role "mother". */
export function formatRoleSentence(
  chain: Step[],
  role: string,
  formatName: NameFormatter,
  generationCount?: number,
): string {
  const [subjectId, otherId] = getEndIds(chain);
  const names = { subject: formatName(subjectId), other: formatName(otherId) };
  // A possessive cannot follow a disambiguator.
  const isPlainName = names.other === getFigure(otherId).name;
  const clause = t(isPlainName ? 'clause.possessive' : 'clause.prepositional', { ...names, role });
  return generationCount === undefined
    ? t('sentence.role', { clause })
    : t('sentence.roleWithGenerations', { clause, generationCount });
}

export function joinNames(names: string[]): string {
  const last = names.at(-1) ?? '';
  return names.length === 1
    ? last
    : t('pair', { first: names.slice(0, -1).join(', '), second: last });
}

/** States in one sentence what the chain's first figure is to its last. */
export function formatSentence(chain: Step[], formatName: NameFormatter): string {
  const [subjectId, otherId] = getEndIds(chain);
  const junctionIds = splitIntoSegments(chain)
    .slice(1)
    .flatMap((segment) => listFigureIds(segment).slice(0, 1));
  const names = {
    subject: formatName(subjectId),
    other: formatName(otherId),
    junctions: joinNames(junctionIds.map(formatName)),
  };
  const relation = findRelation(chain);
  if (relation === undefined) return t('sentence.connected', names);

  const { term, generationCount } = relation;
  if (term === 'coParent' || term === 'coSpouse') return t(`sentence.${term}`, names);
  const role = formatTerm(relation, getFigure(subjectId));
  if (isVerbTerm(term)) return t('sentence.verb', { ...names, verb: role });
  return formatRoleSentence(chain, role, formatName, generationCount);
}
