import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ClipView } from '../../src/components/clip/ClipView';
import { FootageNotFound } from '../../src/components/library/FootageNotFound';
import { useClipDetail } from '../../src/hooks/useClipDetail';

/** The swipe back starts at the screen's edge only, since dragging the scrubber is a swipe too. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function ClipScreen(): ReactElement {
  const { id, offsetS } = useLocalSearchParams<{ id: string; offsetS?: string }>();
  const detail = useClipDetail(id);
  if (!detail) return <FootageNotFound kind="clip" />;
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <ClipView detail={detail} startS={Number(offsetS) || 0} />
    </>
  );
}
