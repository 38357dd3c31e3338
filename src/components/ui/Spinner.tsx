import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { strings } from '../../i18n';
import type { ColorName } from '../../theme';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
}

export function Spinner({ size = 'small', color = 'primaryText' }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={strings.common.loading} size={size} color={colors[color]} />
  );
}
