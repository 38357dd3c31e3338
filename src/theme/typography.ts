export const fontFamily = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'SpaceMono_400Regular',
} as const;

export const typography = {
  turnDistance: { fontFamily: fontFamily.bold, fontSize: 38, lineHeight: 44, letterSpacing: -0.8 },
  largeTitle: { fontFamily: fontFamily.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  figure: { fontFamily: fontFamily.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  title: { fontFamily: fontFamily.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  headline: { fontFamily: fontFamily.semibold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamily.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamily.medium, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: fontFamily.semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamily.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamily.semibold, fontSize: 12, lineHeight: 16 },
  overlay: { fontFamily: fontFamily.mono, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;
