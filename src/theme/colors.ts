export const colors = {
  background: '#0A1628',
  surfaceLow: '#0D1E36',
  surface: '#1A2F4A',
  surfaceHigh: '#1E3A5F',
  border: '#2A3F5A',
  edge: '#6B8BB8',
  textPrimary: '#FFFFFF',
  textSecondary: '#B8C5D6',
  textMuted: '#8BA1B7',
  accent: '#D4AF37',
  accentTint: 'rgba(212, 175, 55, 0.12)',
  accentBorder: 'rgba(212, 175, 55, 0.45)',
  onAccent: '#0A1628',
  error: '#FF6B6B',
  success: '#48BB78',
  male: '#4A90D9',
  female: '#D94A8C',
  scrim: 'rgba(3, 8, 16, 0.72)',
} as const;

export type ColorName = keyof typeof colors;

/** The border and the top-to-bottom fill of a figure's node or avatar. */
export const sexColors = {
  male: { border: colors.male, gradient: ['#1E3A5F', '#12243D'] },
  female: { border: colors.female, gradient: ['#4A2545', '#281A35'] },
} as const;

/** Appends an alpha channel to `hexColor`, which must have the form `#RRGGBB`. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
