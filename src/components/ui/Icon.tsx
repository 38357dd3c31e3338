import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import type { ColorName } from '../../theme';
import type { IconName } from '../../types/icon';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
