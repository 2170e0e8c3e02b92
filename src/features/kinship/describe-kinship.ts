import { getFigure } from '@/dataset/dataset';
import { i18n } from '@/i18n';

import { countDescentLines } from './chain-search';
import { findTies, type Tie } from './find-ties';
import { listFigureIds, type Step } from './kinship-graph';
import { isLineal, splitAtBranch, splitIntoSegments } from './segments';
import {
  createNameFormatter,
  formatRoleSentence,
  formatSentence,
  formatTerm,
  getEndIds,
  type NameFormatter,
} from './sentences';
import { isVerbTerm } from './terms';

const t = i18n.getFixedT(null, 'kinship');

export interface TieDescription extends Tie {
  /** A few words for choosing between ties, such as "Half-sister". */
  label: string;
  /** The tie's parts, one sentence each. Empty for a single step or a direct line. */
  explanation: string[];
  caveats: string[];
}

export interface KinshipDescription {
  headline: string;
  /** One sentence for each tie that the headline does not mention. */
  otherSentences: string[];
  ties: TieDescription[];
}

function formatLabel({ kind, chain, relation }: Tie): string {
  const label =
    relation === undefined || isVerbTerm(relation.term)
      ? t(relation ? 'forerunner' : `kind.${kind}`)
      : formatTerm(relation, getFigure(getEndIds(chain)[0]));
  return label.charAt(0).toUpperCase() + label.slice(1);
}

function listExplanationParts(chain: Step[]): Step[][] {
  if (chain.length === 1 || isLineal(chain)) return [];
  const segments = splitIntoSegments(chain);
  return segments.length > 1 ? segments : splitAtBranch(chain);
}

function formatLegalCaveat({ source }: Step): string[] {
  const qualifier = 'qualifier' in source ? source.qualifier : undefined;
  if (qualifier !== 'legal' && qualifier !== 'adoptive') return [];
  const names = { parent: getFigure(source.fromId).name, child: getFigure(source.toId).name };
  return [t(`caveat.${qualifier}`, names)];
}

function countLines(chain: Step[]): number {
  if (!isLineal(chain)) return 1;
  const [subjectId, otherId] = getEndIds(chain);
  return chain[0]?.type === 'up'
    ? countDescentLines(subjectId, otherId)
    : countDescentLines(otherId, subjectId);
}

function listCaveats({ kind, chain, relation }: Tie): string[] {
  const lineCount = countLines(chain);
  return [
    ...chain.flatMap(formatLegalCaveat),
    kind === 'other' && chain.length > 1 && t('caveat.noFamilyTie'),
    relation?.term === 'coParent' && t('caveat.noMarriage'),
    relation?.term === 'relative' && t('caveat.unknownDegree'),
    lineCount > 1 && t('caveat.severalLines', { lineCount }),
    relation?.generationCount !== undefined && t('caveat.listedGenerations'),
  ].filter((caveat) => caveat !== false);
}

/** Returns the word for a family tie that can share a sentence with another, such as "wife". */
function findJoinableRole({ kind, chain, relation }: Tie): string | undefined {
  if (kind === 'other' || relation === undefined || relation.generationCount) return undefined;
  if (relation.term === 'coParent' || relation.term === 'coSpouse') return undefined;
  return formatTerm(relation, getFigure(getEndIds(chain)[0]));
}

/** Returns one sentence per tie, except that the first two share one where they can. */
function listTieSentences(ties: Tie[], formatName: NameFormatter): string[] {
  const sentences = ties.map(({ chain }) => formatSentence(chain, formatName));
  const [first, second] = ties.map(findJoinableRole);
  if (!ties[0] || !first || !second) return sentences;
  const roles = t('pair', { first, second });
  return [formatRoleSentence(ties[0].chain, roles, formatName), ...sentences.slice(2)];
}

/** Says in plain words what `fromId` is to `toId`. */
export function describeKinship(fromId: string, toId: string): KinshipDescription {
  const ties = findTies(fromId, toId);
  const chainIds = ties.flatMap(({ chain }) => listFigureIds(chain));
  const formatName = createNameFormatter([fromId, toId, ...chainIds]);
  const [headline, ...otherSentences] = listTieSentences(ties, formatName);
  return {
    headline:
      headline ?? t('sentence.noChain', { subject: formatName(fromId), other: formatName(toId) }),
    otherSentences,
    ties: ties.map((tie) => ({
      ...tie,
      label: formatLabel(tie),
      explanation: listExplanationParts(tie.chain).map((part) => formatSentence(part, formatName)),
      caveats: listCaveats(tie),
    })),
  };
}
