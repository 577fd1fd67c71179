// Free of React Native imports, so that contrast is testable and the app config can read it.

const light = {
  page: '#F7F8F6',
  card: '#FFFFFF',
  /** Behind thumbnails, tracks and pressed controls. */
  well: '#ECEFEC',
  text: '#111412',
  secondaryText: '#4F5752',
  hairline: '#DEE2DF',
  /** The edge of a control, which must be seen where a hairline need not. */
  outline: '#7F8883',
  silhouette: '#C3C9C4',
  rustFill: '#AD5A33',
  rustDeep: '#8A4425',
  rustText: '#984F2F',
  rustTint: '#F5E9E2',
  onRust: '#FFFFFF',
  amberText: '#745200',
  amberTint: '#FCF1D2',
  redText: '#A3271D',
  redTint: '#FCE8E6',
  veil: 'rgba(17, 20, 18, 0.5)',
};

export type Colors = typeof light;

const dark: Colors = {
  page: '#0C0E0D',
  card: '#141715',
  well: '#212622',
  text: '#F7F8F6',
  secondaryText: '#C4CAC5',
  hairline: '#343A35',
  outline: '#6F7872',
  silhouette: '#3C433E',
  rustFill: '#AD5A33',
  rustDeep: '#8A4425',
  rustText: '#E4A17F',
  rustTint: '#382219',
  onRust: '#FFFFFF',
  amberText: '#E9C068',
  amberTint: '#33240D',
  redText: '#F0A39C',
  redTint: '#371917',
  veil: 'rgba(0, 0, 0, 0.7)',
};

export const palettes = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;
export const radius = { sm: 10, md: 14, lg: 18, xl: 24 } as const;
export const size = { target: 44, button: 48, mainButton: 56, column: 560 } as const;
export const motionMs = { quick: 120, normal: 200, slow: 280 } as const;

export const fonts = {
  condensed: 'BarlowCondensed_600SemiBold',
  condensedBold: 'BarlowCondensed_700Bold',
} as const;

export const textStyles = {
  figure: { fontFamily: fonts.condensedBold, fontSize: 84, lineHeight: 92 },
  title: { fontFamily: fonts.condensedBold, fontSize: 40, lineHeight: 44 },
  heading: { fontFamily: fonts.condensed, fontSize: 26, lineHeight: 30 },
  kicker: {
    fontFamily: fonts.condensed,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
  body: { fontSize: 16, lineHeight: 23 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const;
