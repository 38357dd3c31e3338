import type { ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import type { ClipDetail } from '../../hooks/useClipDetail';
import { useFormatter } from '../../hooks/useFormatter';
import { strings } from '../../i18n';
import type { Clip } from '../../types/footage';
import { joinDetails, toClipTimeMs } from '../../utils/footageText';
import { joinQuantity } from '../../utils/formatter';
import { StackHeader } from '../ui';

/** "Today, 14:21". */
export function useClipTitle(clip: Clip): string {
  const { clock } = useServices();
  const formatter = useFormatter();
  const startMs = toClipTimeMs(clip.startedAt, clip);
  return `${formatter.formatDay(startMs, clock.getWallTimeMs())}, ${formatter.formatTime(startMs)}`;
}

export function ClipHeader({ detail }: { detail: ClipDetail }): ReactElement {
  const { clip, index, clipCount } = detail;
  const formatter = useFormatter();
  const hasFormat = clip.recovery !== 'unreadable';
  const subtitle = joinDetails(
    strings.clip.position(index + 1, clipCount),
    hasFormat && clip.resolution,
    hasFormat && strings.clip.frameRate(clip.fpsMinUsed),
    clip.state === 'saved' && joinQuantity(formatter.formatSize(clip.sizeBytes)),
    clip.camera === 'front' && strings.library.cabin,
    clip.recovery && strings.library.recovery[clip.recovery],
  );
  return <StackHeader title={useClipTitle(clip)} subtitle={subtitle} />;
}
