/** The palette of PDF handouts. Every text color has a contrast of at least 4.5:1 on white paper. */
export const printColors = {
  paper: '#FFFFFF',
  textPrimary: '#0A1628',
  textSecondary: '#4A5B70',
  accent: '#86660A',
  accentLine: '#C9A227',
  rule: '#D5DCE5',
  edge: '#52709B',
  male: '#2F6FB3',
  maleTint: '#F0F6FC',
  female: '#B8336F',
  femaleTint: '#FDF2F7',
} as const;
