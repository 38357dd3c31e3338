export type ColorScheme = 'dark' | 'light';

/** Colors that are the same in both schemes, such as those drawn over video. */
const fixedColors = {
  primary: '#5558E8',
  onPrimary: '#FFFFFF',
  maneuverBanner: '#4245D1',
  maneuverBannerFooter: '#3638AB',
  video: '#000000',
  videoScrim: 'rgba(9, 11, 22, 0.82)',
  onVideo: '#FFFFFF',
  recordingOnVideo: '#FF5A67',
  warningOnVideo: '#FFC247',
  onWarning: '#15172B',
  speedLimitRing: '#D92339',
};

const darkColors = {
  ...fixedColors,
  background: '#090B16',
  surface: '#12152A',
  surfaceRaised: '#1C2040',
  outline: '#272C4F',
  outlineStrong: '#454D7C',
  primaryText: '#A5A8FF',
  text: '#EEF1FA',
  textSubtle: '#A3ABC7',
  danger: '#FF5A67',
  warning: '#FFC247',
  success: '#3DDC9B',
  routeLine: '#8286FF',
  alternativeLine: '#5A6190',
  backdrop: 'rgba(3, 4, 10, 0.72)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;

const lightColors: Colors = {
  ...fixedColors,
  background: '#F6F7FC',
  surface: '#FFFFFF',
  surfaceRaised: '#EDEFF9',
  outline: '#DCDFF0',
  outlineStrong: '#A9ADD0',
  primaryText: '#4144CF',
  text: '#15172B',
  textSubtle: '#555C7A',
  danger: '#C81E33',
  warning: '#8A5A00',
  success: '#0B7550',
  routeLine: '#5558E8',
  alternativeLine: '#A9ADD0',
  backdrop: 'rgba(21, 23, 43, 0.45)',
  shadow: 'rgba(21, 23, 43, 0.16)',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

/** The background for text or an icon in `hexColor`, which must have the form #RRGGBB. */
export function getTint(hexColor: string): string {
  return `${hexColor}1A`;
}
