import type { TextStyle } from 'react-native';

export const colours = {
  // Too pale for text in sunlight: decoration only.
  coralBright: '#FF6F61',
  greenBright: '#6A9F35',

  // Each reaches 4.5:1 on a card, and under white text.
  coral: '#B04C43',
  green: '#4F7627',
  amber: '#956007',
  red: '#C43838',
  ink: '#292929',
  slate: '#4D4D4D',
  muted: '#6B6B6B',
  white: '#FFFFFF',

  card: 'rgba(255, 255, 255, 0.9)',
  floating: 'rgba(255, 255, 255, 0.95)',
  dialog: 'rgba(255, 255, 255, 0.97)',
  scrim: 'rgba(0, 0, 0, 0.3)',
  field: '#F6F6F6',
  border: '#E4E4E7',
  grey: '#D4D4D4',
  highlight: '#F3FAEA',
  notice: '#FFF8E8',
  toast: '#1F3D1B',
  black: '#000000',
} as const;

export type Colour = keyof typeof colours;

export const space = { xs: 4, s: 6, m: 8, l: 12, xl: 16, xxl: 24 } as const;

export const radii = { card: 5, tile: 8, dialog: 10, floating: 12, panel: 15, round: 999 } as const;

export const sizes = {
  touch: 44,
  field: 50,
  icon: 24,
  smallIcon: 18,
  photoWidth: 90,
  photoHeight: 110,
  page: 720,
} as const;

export const shadows = {
  card: '0 0 7px rgba(0, 0, 0, 0.2)',
  tile: '0 1px 3px rgba(0, 0, 0, 0.22)',
  floating: '0 1px 8px rgba(0, 0, 0, 0.35)',
} as const;

export const fonts = {
  regular: 'Roboto-400',
  medium: 'Roboto-500',
  semibold: 'Roboto-600',
  bold: 'Roboto-700',
} as const;

export const typography = {
  display: { fontFamily: fonts.semibold, fontSize: 28 },
  header: { fontFamily: fonts.semibold, fontSize: 19 },
  title: { fontFamily: fonts.medium, fontSize: 16 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  name: { fontFamily: fonts.semibold, fontSize: 14 },
  body: { fontFamily: fonts.regular, fontSize: 14 },
  amount: { fontFamily: fonts.bold, fontSize: 15 },
  figure: { fontFamily: fonts.bold, fontSize: 12 },
  label: { fontFamily: fonts.medium, fontSize: 13 },
  detail: { fontFamily: fonts.regular, fontSize: 12 },
  caption: { fontFamily: fonts.medium, fontSize: 11 },
} as const satisfies Record<string, TextStyle>;

/** Text in the bars that stay on screen grows no further, or they would leave no room for the content. */
export const BAR_TEXT_SCALE = 1.4;

/** Keeps content readable on a tablet. */
export const pageWidth = { width: '100%', maxWidth: sizes.page, alignSelf: 'center' } as const;
