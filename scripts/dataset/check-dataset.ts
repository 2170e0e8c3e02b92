import type { z } from 'zod';

import { checkEraSequence, checkFamilyEras, checkFigureYears } from './rules/chronology';
import {
  checkFamilyLinkPassages,
  checkFamilyLinkQuotations,
  checkFigureBooks,
  checkFigurePassages,
  checkRelationshipPassages,
  checkVersesExist,
} from './rules/citations';
import {
  checkGenealogyAlignment,
  checkGenealogyLinkOrder,
  checkGenealogyLinks,
  checkGenealogyMothers,
  checkGenealogySequences,
  checkGenealogyVerses,
  checkMatthewGroups,
} from './rules/genealogies';
import {
  checkBooks,
  checkFigureCount,
  checkReferencedIds,
  checkUniqueIds,
} from './rules/identifiers';
import { checkLifespanNumbers, checkLifespanSequence } from './rules/lifespans';
import {
  checkDuplicateEdges,
  checkLineagePaths,
  checkParentCycles,
  checkParentSiblingConflicts,
  checkQualifiers,
  checkSelfEdges,
} from './rules/relationships';
import type { Rule } from './rules/rule';
import { checkStarterLessons } from './rules/starter-lessons';
import { datasetSchema } from './schema';
import type { Scripture } from './scripture';

const REFERENCE_RULES: Rule[] = [
  checkFigureCount,
  checkUniqueIds,
  checkBooks,
  checkReferencedIds,
  checkVersesExist,
];

/** These rules assume that every id and verse reference resolves. */
const CONTENT_RULES: Rule[] = [
  checkEraSequence,
  checkFigureYears,
  checkFamilyEras,
  checkDuplicateEdges,
  checkSelfEdges,
  checkQualifiers,
  checkParentCycles,
  checkParentSiblingConflicts,
  checkLineagePaths,
  checkFigureBooks,
  checkFigurePassages,
  checkRelationshipPassages,
  checkFamilyLinkPassages,
  checkFamilyLinkQuotations,
  checkStarterLessons,
  checkLifespanSequence,
  checkLifespanNumbers,
  checkGenealogySequences,
  checkGenealogyVerses,
  checkGenealogyLinks,
  checkGenealogyLinkOrder,
  checkGenealogyMothers,
  checkGenealogyAlignment,
  checkMatthewGroups,
];

/** Prints the issue's path with record ids for array indexes: `figures.ruth.meaning`. */
function formatSchemaIssue(input: unknown, { path, message }: z.core.$ZodIssue): string {
  let value = input as Record<PropertyKey, unknown> | undefined;
  const segments = path.map((key) => {
    value = value?.[key] as typeof value;
    return String(typeof key === 'number' ? (value?.id ?? value?.figureId ?? key) : key);
  });
  return `${segments.join('.') || 'dataset'}: ${message}`;
}

/** Returns the violations of the first stage that has any: schema, references, then content. */
export function checkDataset(input: unknown, scripture: Scripture): string[] {
  const result = datasetSchema.safeParse(input);
  if (!result.success) {
    return result.error.issues.map((issue) => formatSchemaIssue(input, issue));
  }
  const applyRules = (rules: Rule[]): string[] =>
    rules.flatMap((rule) => rule(result.data, scripture));
  const referenceViolations = applyRules(REFERENCE_RULES);
  return referenceViolations.length > 0 ? referenceViolations : applyRules(CONTENT_RULES);
}
