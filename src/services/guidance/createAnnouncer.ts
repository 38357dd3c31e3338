import { strings } from '../../i18n';
import type { GuidanceState } from '../../types/guidance';
import type { SettingsService } from '../../types/settings';
import type { VoiceService } from '../../types/voice';
import { describePrompt } from './describePrompt';
import type { GuidanceSession } from './GuidanceSession';

export const NOTICE_MAX_DELAY_MS = 8000;

const { maneuvers, speech } = strings.guidance;

interface Dependencies {
  settings: Pick<SettingsService, 'store'>;
  voice: VoiceService;
}

/** What there is to say about the drive, apart from its maneuvers. */
type Situation = 'starting' | 'following' | 'offRoute' | 'wrongWay' | 'gpsLost' | 'arrived';

export type Announce = (state: GuidanceState, outageS: number) => void;

function getSituation({ follower }: GuidanceSession, state: GuidanceState): Situation {
  if (state.status === 'arrived') return 'arrived';
  if (state.status === 'offRoute' || state.status === 'rerouting') return 'offRoute';
  if (!follower?.progress.match) return 'starting';
  if (follower.progress.isWrongWay) return 'wrongWay';
  return state.isGpsLost && follower.progress.motion.speedMps > 0 ? 'gpsLost' : 'following';
}

function describeChange(isTrack: boolean, previous: Situation, current: Situation): string | null {
  switch (current) {
    case 'arrived':
      return isTrack ? speech.arrivedAtRouteEnd : speech.arrivedAtDestination;
    case 'offRoute':
      if (previous === 'starting') return isTrack ? speech.headToRoute : null;
      return isTrack ? speech.offRoute : speech.rerouting;
    case 'wrongWay':
      return maneuvers.turn.uturn;
    case 'gpsLost':
      return speech.gpsLost;
    case 'following':
      return isTrack && previous === 'offRoute' ? speech.onRoute : null;
    case 'starting':
      return null;
  }
}

/** Returns the function that speaks what is new in `session` after each change of its state. */
export function createAnnouncer(
  { settings, voice }: Dependencies,
  session: GuidanceSession,
): Announce {
  let situation: Situation = 'starting';

  return (state, outageS) => {
    const previous = situation;
    situation = getSituation(session, state);
    const isTrack = session.target.kind === 'track';
    const notice = situation === previous ? null : describeChange(isTrack, previous, situation);
    if (notice) voice.announcePrompt(notice, NOTICE_MAX_DELAY_MS);

    if (session.isAwaitingRoadData) return;
    const prompt = (session.connector?.follower ?? session.follower)?.takePrompt(outageS);
    if (!prompt) return;
    voice.announcePrompt(
      describePrompt(prompt, settings.store.getState().units),
      prompt.maxDelayMs,
    );
  };
}
