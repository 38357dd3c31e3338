import type { ColorName } from '../../theme';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, ColorName> = {
  neutral: 'textSubtle',
  primary: 'primaryText',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
};
