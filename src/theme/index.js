export const colors = {
  primary: '#C8440B',
  primaryText: '#9A3412',
  primaryTint: '#FFF1E8',
  escrow: '#0B6E70',
  escrowDark: '#07494B',
  escrowTint: '#E3F4F4',
  success: '#11734A',
  successTint: '#E5F6ED',
  warning: '#8A5A00',
  warningTint: '#FFF4D9',
  danger: '#B42336',
  dangerTint: '#FDEBED',
  info: '#1F4FD1',
  infoTint: '#E9EFFF',
  star: '#C77700',
  background: '#F6F7FA',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF0F4',
  border: '#E1E4EA',
  borderStrong: '#B9BFCB',
  text: '#16181D',
  textSecondary: '#5F6672',
  textInverse: '#FFFFFF',
  scrim: 'rgba(22, 24, 29, 0.6)',
  highlight: 'rgba(255, 255, 255, 0.14)',
  transparent: 'transparent',
};

/** Text and tint pairs, each with a contrast of at least 4.5:1. A `tone` prop names one. */
export const tones = {
  primary: { foreground: colors.primaryText, background: colors.primaryTint },
  escrow: { foreground: colors.escrow, background: colors.escrowTint },
  success: { foreground: colors.success, background: colors.successTint },
  warning: { foreground: colors.warning, background: colors.warningTint },
  danger: { foreground: colors.danger, background: colors.dangerTint },
  info: { foreground: colors.info, background: colors.infoTint },
  neutral: { foreground: colors.textSecondary, background: colors.surfaceMuted },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 };

export const radii = { sm: 8, md: 12, lg: 18, pill: 999 };

export const TOUCH_TARGET_SIZE = 48;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
};

export const shadows = {
  card: '0 1px 2px rgba(22, 24, 29, 0.05)',
  raised: '0 6px 20px rgba(22, 24, 29, 0.18)',
};
