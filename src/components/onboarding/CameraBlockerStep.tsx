import type { ReactElement } from 'react';

import { useLibraryQuery } from '../../hooks/useLibraryQuery';
import { strings } from '../../i18n';
import type { LibraryService } from '../../types/library';
import { Button, Screen } from '../ui';
import { CameraBlocker } from './CameraBlocker';

interface CameraBlockerStepProps {
  onViewClips: () => void;
  onSkip: () => void;
}

function hasTrips(library: LibraryService): boolean {
  return library.listTrips({ filter: 'all', tripLimit: 1 }).items.length > 0;
}

export function CameraBlockerStep({ onViewClips, onSkip }: CameraBlockerStepProps): ReactElement {
  const hasClips = useLibraryQuery(hasTrips);
  const { viewClips, skip } = strings.onboarding.cameraBlocker;
  return (
    <Screen>
      <CameraBlocker>
        {hasClips && <Button variant="secondary" label={viewClips} onPress={onViewClips} />}
        <Button variant="plain" size="medium" label={skip} onPress={onSkip} />
      </CameraBlocker>
    </Screen>
  );
}
