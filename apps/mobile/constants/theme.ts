const light = {
  /** Icons, pins and the route. Too light for text. */
  accent: '#E8590C',
  accentText: '#C4470A',
  /** Under white text. */
  accentFill: '#C4470A',
  accentTint: '#FFF5F0',
  onFill: '#FFFFFF',
  page: '#FAFAFA',
  card: '#FFFFFF',
  /** Tags, fields, bands and skeletons. */
  subtle: '#F2F4F6',
  border: '#E5E8EB',
  /** The outline of a field or switch, and icons that only decorate. */
  outline: '#8B95A1',
  text: '#191F28',
  textSecondary: '#5F6B7A',
  /** The dark fill of a chosen chip in a list, and of toasts. */
  inverse: '#333D4B',
  onInverse: '#FFFFFF',
  danger: '#C62828',
  dangerFill: '#C62828',
  dangerTint: '#FFF0F0',
  success: '#1F7A3A',
  successTint: '#EEFAF1',
  info: '#1B5FC1',
  infoTint: '#F0F5FF',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;
export type Scheme = 'light' | 'dark';

const dark: Colors = {
  accent: '#E8590C',
  accentText: '#FF8F66',
  accentFill: '#C4470A',
  accentTint: '#2A1A10',
  onFill: '#FFFFFF',
  page: '#121212',
  card: '#1E1E1E',
  subtle: '#2A2A2A',
  border: '#333333',
  outline: '#6B7684',
  text: '#E8EAED',
  textSecondary: '#A4AAB1',
  inverse: '#E8EAED',
  onInverse: '#121212',
  danger: '#FF8A8A',
  dangerFill: '#C62828',
  dangerTint: '#2E1A1A',
  success: '#74C878',
  successTint: '#1A2E1A',
  info: '#7DBEF7',
  infoTint: '#1A2230',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const PALETTES: Record<Scheme, Colors> = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { sm: 6, md: 8, lg: 10, xl: 12, sheet: 14, round: 999 } as const;
export const size = { touch: 44, field: 48, row: 56, narrowPhone: 375, phoneWidth: 430 } as const;
export const shadow = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.12)' } as const;

export const FONTS = { regular: 'NotoSansJP_400Regular', bold: 'NotoSansJP_700Bold' } as const;

export const typeScale = {
  /** Only for the clock that a clerk checks across a counter. */
  clock: { fontSize: 48, lineHeight: 56 },
  /** Only for what is read at arm's length: a coupon's code, the distance to a turn. */
  figure: { fontSize: 34, lineHeight: 44 },
  display: { fontSize: 24, lineHeight: 34 },
  title: { fontSize: 20, lineHeight: 28 },
  heading: { fontSize: 17, lineHeight: 24 },
  large: { fontSize: 16, lineHeight: 24 },
  body: { fontSize: 15, lineHeight: 23 },
  small: { fontSize: 13, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 17 },
  tiny: { fontSize: 11, lineHeight: 15 },
} as const;
export type TextSize = keyof typeof typeScale;
