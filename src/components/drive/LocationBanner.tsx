import type { ReactElement } from 'react';

import { useLocationAccess } from '../../hooks/useLocationAccess';
import { strings } from '../../i18n';
import { Banner } from '../ui';

/** Says why there are no directions, unless location is granted. */
export function LocationBanner(): ReactElement | null {
  const { isGranted, grantAction } = useLocationAccess();
  if (isGranted) return null;
  return (
    <Banner icon="navigate" {...strings.drive.locationDenied} action={grantAction} isFloating />
  );
}
