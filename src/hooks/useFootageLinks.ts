import { useRouter } from 'expo-router';

import type { Clip, TripEvent } from '../types/footage';
import { useOpenTab } from './useOpenTab';

/** Playback starts this long before an event, to show what led to it. */
const EVENT_LEAD_IN_S = 5;

interface FootageLinks {
  openLibrary: () => void;
  openTrip: (tripId: string) => void;
  openClip: (clip: Clip) => void;
  openEvent: (event: TripEvent) => void;
}

/** Uses `navigate`, which unlike `push` opens one screen on a double tap. */
export function useFootageLinks(): FootageLinks {
  const router = useRouter();
  const openTab = useOpenTab();
  return {
    openLibrary: () => openTab('/library'),
    openTrip: (tripId) => router.navigate(`/trip/${tripId}`),
    openClip: (clip) => router.navigate(`/clip/${clip.id}`),
    openEvent({ clipId, offsetS }) {
      const startS = Math.max(0, Math.floor(offsetS - EVENT_LEAD_IN_S));
      router.navigate(`/clip/${clipId}?offsetS=${startS}`);
    },
  };
}
