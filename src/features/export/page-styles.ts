import { Platform } from 'react-native';

import { PAGE_MARGIN_POINTS } from '@/services/pdf-sharer';
import { fonts } from '@/theme';
import { printColors } from '@/theme/print-colors';

/** Omitted on iOS, where the print options set the margins and a second source could double them. */
export function getPageRule(): string {
  if (Platform.OS === 'ios') return '';
  return `@page {
    margin: ${PAGE_MARGIN_POINTS}pt;
    @bottom-center {
      content: counter(page); font: 10px ${fonts.sans}, sans-serif;
      color: ${printColors.textSecondary};
    }
  }`;
}

/** Uses block layout between figures because WebKit ignores `break-inside` in grids and tables. */
export const PAGE_STYLES = `
* { box-sizing: border-box; margin: 0; font-weight: normal; }
html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  font: 12px/1.5 ${fonts.sans}, ${fonts.serif}, sans-serif; font-variant-ligatures: none;
  color: ${printColors.textPrimary}; background: ${printColors.paper};
}
.line { display: block; white-space: pre-wrap; overflow-wrap: anywhere; }

header { padding-bottom: 14px; border-bottom: 2px solid ${printColors.accentLine}; }
h1 { margin-top: 8px; font: 36px/1.15 ${fonts.serifBold}, ${fonts.serif}, serif; }
h2, .overline {
  font: 10.5px/1.5 ${fonts.sansSemiBold}, sans-serif; letter-spacing: 0.08em;
  text-transform: uppercase; color: ${printColors.accent};
}
h2 { padding: 20px 0 4px; }
.overline { display: flex; justify-content: space-between; }
.app-name { color: ${printColors.textSecondary}; }
.subtitle {
  margin-top: 6px; font: 17px/1.35 ${fonts.serifItalic}, ${fonts.serif}, serif;
  color: ${printColors.textSecondary};
}

.figure { break-inside: avoid; }
.figure + .figure { border-top: 1px solid ${printColors.rule}; }
.figure-content { position: relative; padding: 9px 0 11px 40px; }
.figure-number {
  position: absolute; top: 11px; left: 0; width: 28px; text-align: center;
  border: 1.5px solid ${printColors.accentLine}; border-radius: 50%;
  font: 12px/25px ${fonts.sansSemiBold}, sans-serif; color: ${printColors.accent};
}
.figure h3 { font: 22px/30px ${fonts.serifBold}, serif; }
.figure h3 small { font: 15px/1 ${fonts.serif}, serif; color: ${printColors.textSecondary}; }
.original { float: right; margin-left: 16px; text-align: right; }
.original-name { display: block; font: 25px/37px ${fonts.serif}, serif; }
.pronunciation { font-size: 10px; color: ${printColors.textSecondary}; }
.meaning { font: 16px/21px ${fonts.serifItalic}, ${fonts.serif}, serif; color: ${printColors.accent}; }
.role { margin-top: 2px; }
.references { clear: right; margin-top: 2px; font-size: 11px; color: ${printColors.textSecondary}; }
.references b { margin-right: 4px; font-family: ${fonts.sansSemiBold}, sans-serif; }
.references span { white-space: nowrap; }

.note { padding-top: 22px; font: 16.5px/1.55 ${fonts.serif}, serif; }
`;
