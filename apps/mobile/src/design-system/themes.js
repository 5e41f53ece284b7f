/** Semantic colour tokens of the light, dark and high-contrast themes. */

/** Tokens that are the same in every theme. */
export const fixedColors = {
  turf900: '#0B3B2A',
  turf800: '#0F4A33',
  turf700: '#14553A',
  turf500: '#2F8A4C',
  turf400: '#4DA65A',
  turf300: '#86C96F',
  turf100: '#E4F2DC',
  overlay: '#111F3D',
  onOverlay: '#FFFFFF',
  onOverlayMuted: '#BCC7DC',
  onTurfMuted: '#CDE8D5',
  ballTrace: '#FF8236',
};

const light = {
  name: 'light',
  isDark: false,
  isHighContrast: false,
  colors: {
    ...fixedColors,
    background: '#F6F5F1',
    surface: '#FFFFFF',
    surfaceMuted: '#EDECE6',
    border: '#E2E0D9',
    borderStrong: '#838A99',
    textPrimary: '#111F3D',
    textSecondary: '#566078',
    primary: '#FF8236',
    onPrimary: '#111F3D',
    primaryText: '#AD4206',
    primaryContainer: '#FFEEDF',
    secondary: '#111F3D',
    onSecondary: '#FFFFFF',
    missLeft: '#135FD1',
    missRight: '#BC1C6C',
    onMiss: '#FFFFFF',
    success: '#12703F',
    successContainer: '#E3F4E8',
    error: '#B8231A',
    errorContainer: '#FDEDEA',
  },
  cardEdge: { boxShadow: '0 2px 10px rgba(17, 31, 61, 0.06)' },
  controlEdge: {},
};

const dark = {
  name: 'dark',
  isDark: true,
  isHighContrast: false,
  colors: {
    ...fixedColors,
    background: '#0A1222',
    surface: '#152038',
    surfaceMuted: '#22304D',
    border: '#2B3A59',
    borderStrong: '#7686A6',
    textPrimary: '#F5F7FB',
    textSecondary: '#A9B5CC',
    primary: '#FF8C45',
    onPrimary: '#0A1222',
    primaryText: '#FFA76E',
    primaryContainer: '#3A2A26',
    secondary: '#E4EAF6',
    onSecondary: '#0A1222',
    missLeft: '#8CC4FF',
    missRight: '#FFA3CE',
    onMiss: '#0A1222',
    success: '#7BE8A4',
    successContainer: '#12372D',
    error: '#FF9A8F',
    errorContainer: '#3D1F28',
  },
  cardEdge: {},
  controlEdge: {},
};

const HIGH_CONTRAST_EDGE = { borderWidth: 2, borderColor: '#FFFFFF' };

const highContrast = {
  name: 'highContrast',
  isDark: true,
  isHighContrast: true,
  colors: {
    ...fixedColors,
    background: '#000000',
    surface: '#000000',
    surfaceMuted: '#1F1F1F',
    border: '#FFFFFF',
    borderStrong: '#FFFFFF',
    textPrimary: '#FFFFFF',
    textSecondary: '#FFFFFF',
    primary: '#FFA057',
    onPrimary: '#000000',
    primaryText: '#FFB980',
    primaryContainer: '#000000',
    secondary: '#FFFFFF',
    onSecondary: '#000000',
    missLeft: '#8FD0FF',
    missRight: '#FFA8D8',
    onMiss: '#000000',
    success: '#7DFFAA',
    successContainer: '#000000',
    error: '#FF9D94',
    errorContainer: '#000000',
  },
  cardEdge: HIGH_CONTRAST_EDGE,
  controlEdge: HIGH_CONTRAST_EDGE,
};

export const themes = { light, dark, highContrast };

/** The colour token for each value of `getMissSide`. */
export const MISS_SIDE_COLORS = { left: 'missLeft', onLine: 'success', right: 'missRight' };
