import { fonts } from '@/theme';
import { printColors } from '@/theme/print-colors';

/** Lines are borders because a print engine may omit backgrounds. */
export const DIAGRAM_STYLES = `
.diagram { --indent: 50px; --line-offset: 18px; --row-padding: 6px; --node-height: 26px; }
.diagram.compact { --indent: 30px; --line-offset: 11px; --row-padding: 3.5px; --node-height: 18px; }
.child { --line: 2px solid ${printColors.edge}; }
.descendant { --line: 4px double ${printColors.edge}; }
.spouse { --line: 2px dashed ${printColors.accentLine}; }
.other { --line: 1.5px dotted ${printColors.textSecondary}; }

.row {
  position: relative; display: flex; align-items: center; break-inside: avoid;
  padding: var(--row-padding) 0 var(--row-padding) calc(var(--column) * var(--indent));
}
.row + .root { margin-top: 6px; }
.edge { position: absolute; left: calc(var(--column) * var(--indent) + var(--line-offset)); }
.passing, .upper, .lower { top: 0; bottom: 0; border-left: var(--line); }
.upper { bottom: 50%; }
.lower { top: 50%; }
.horizontal { top: calc(50% - 1px); width: var(--indent); border-top: var(--line); }

.node {
  position: relative; flex: none; min-width: 124px; padding: 0 10px 0 8px; white-space: nowrap;
  border: 1px solid; border-radius: 7px;
  font: 15px/calc(var(--node-height) - 2px) ${fonts.serifBold}, serif;
}
.node small { font: 9px/1 ${fonts.sans}, sans-serif; color: ${printColors.textSecondary}; }
.node-number { margin-right: 3px; font: 10px/1 ${fonts.sansSemiBold}, sans-serif; }
.node.male { border-color: ${printColors.male}; background: ${printColors.maleTint}; }
.node.female { border-color: ${printColors.female}; background: ${printColors.femaleTint}; }
.male .node-number { color: ${printColors.male}; }
.female .node-number { color: ${printColors.female}; }
.connecting {
  border: 1px dashed ${printColors.textSecondary};
  color: ${printColors.textSecondary}; background: ${printColors.paper};
}

.relations { margin-left: 12px; font: 14px/17px ${fonts.serifItalic}, serif; }
.relation { display: inline-block; margin-right: 10px; }
.relation cite {
  margin-left: 2px; font: 9px/1 ${fonts.sans}, sans-serif; color: ${printColors.textSecondary};
}
.compact .node { min-width: 104px; border-radius: 5px; font-size: 13px; }
.compact .relations { font-size: 12.5px; line-height: 14px; }

.legend { margin-bottom: 8px; font-size: 10px; color: ${printColors.textSecondary}; }
.legend span { display: inline-block; margin-right: 16px; }
.legend i { display: inline-block; width: 22px; margin-right: 6px; vertical-align: middle; }
.legend i:not(.connecting) { border-top: var(--line); }
.legend .connecting { height: 11px; border-radius: 3px; }
`;
