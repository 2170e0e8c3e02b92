import { i18n } from '@/i18n';

import type { ComparisonSection } from './comparison-sections';

const t = i18n.getFixedT(null, 'genealogy');

export interface SectionText {
  /** Names the section in the jump bar. */
  label: string;
  title: string;
  summary: string;
}

/** `sections` is the whole comparison: the second agreement or divergence reads "again". */
export function getSectionText(
  section: ComparisonSection,
  sections: ComparisonSection[],
): SectionText {
  const { kind, matthew, luke } = section;
  const isRepeated = sections.find((other) => other.kind === kind) !== section;
  const options = {
    context: isRepeated ? 'again' : undefined,
    next: sections[sections.indexOf(section) + 1]?.matthew[0]?.name,
    previous: sections[sections.indexOf(section) - 1]?.luke.at(-1)?.name,
    first: luke[0]?.name,
    last: luke.at(-1)?.name,
    matthewFirst: matthew[0]?.name,
    matthewCount: matthew.length,
    lukeCount: luke.length,
  };
  return {
    label: t(`section.${kind}.label`, options),
    title: t(`section.${kind}.title`, options),
    summary: t(`section.${kind}.summary`, options),
  };
}
