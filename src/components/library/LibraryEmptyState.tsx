import type { ReactElement } from 'react';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useStartDrive } from '../../hooks/useStartDrive';
import { strings } from '../../i18n';
import type { LibraryFilter } from '../../types/library';
import { Button, EmptyState } from '../ui';

interface LibraryEmptyStateProps {
  filter: LibraryFilter;
  onShowAll: () => void;
}

export function LibraryEmptyState({ filter, onShowAll }: LibraryEmptyStateProps): ReactElement {
  const { startDrive, isStarting } = useStartDrive();
  const isLandscape = useIsLandscape();
  const { empty, noLockedClips } = strings.library;
  if (filter === 'locked') {
    return (
      <EmptyState
        isCompact={isLandscape}
        icon="lock-closed"
        title={noLockedClips.title}
        detail={noLockedClips.detail}
      >
        <Button variant="secondary" label={noLockedClips.action} onPress={onShowAll} />
      </EmptyState>
    );
  }
  return (
    <EmptyState isCompact={isLandscape} icon="film" title={empty.title} detail={empty.detail}>
      <Button
        icon="videocam"
        label={empty.action}
        isBusy={isStarting}
        onPress={() => startDrive({ target: null, shouldRecord: true })}
      />
    </EmptyState>
  );
}
