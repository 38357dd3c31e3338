import type { ReactElement } from 'react';

import { useGoBack } from '../../hooks/useGoBack';
import { strings } from '../../i18n';
import { IconButton } from './IconButton';

export function BackButton({ isFloating = false }: { isFloating?: boolean }): ReactElement {
  return (
    <IconButton
      icon="chevron-back"
      label={strings.common.back}
      variant={isFloating ? 'floating' : 'outlined'}
      onPress={useGoBack()}
    />
  );
}
