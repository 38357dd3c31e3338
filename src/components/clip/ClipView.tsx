import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { type ClipDetail, usePlaybackProblem } from '../../hooks/useClipDetail';
import { useClipViewOptions } from '../../hooks/useClipViewOptions';
import { ClipPlayer } from './ClipPlayer';
import { ClipProblemView } from './ClipProblemView';

export function ClipView({ detail, startS }: { detail: ClipDetail; startS: number }): ReactElement {
  const { previousClip, nextClip } = detail;
  const router = useRouter();
  const problem = usePlaybackProblem(detail);
  const options = useClipViewOptions();
  const showClip = (id: string): void => router.setParams({ id, offsetS: '0' });
  const navigation = {
    openPrevious: previousClip && (() => showClip(previousClip.id)),
    openNext: nextClip && (() => showClip(nextClip.id)),
  };
  if (problem) return <ClipProblemView detail={detail} problem={problem} navigation={navigation} />;
  return <ClipPlayer detail={detail} startS={startS} navigation={navigation} options={options} />;
}
