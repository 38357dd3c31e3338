import { createStore } from 'zustand/vanilla';

import { strings } from '../../i18n';
import type { Adapters } from '../../types/adapters';
import type { Directions } from '../../types/directions';
import type { LocationFix } from '../../types/geo';
import type { GuidanceService, GuidanceState, GuidanceTarget } from '../../types/guidance';
import type { LocationService } from '../../types/location';
import type { RouteService } from '../../types/route';
import type { SettingsService } from '../../types/settings';
import type { VoiceService } from '../../types/voice';
import { isFixCurrent, isFixUsable } from '../navigation/fixQuality';
import { OUTAGE_DURATION_MS } from '../navigation/routeProgress';
import { type Announce, createAnnouncer, NOTICE_MAX_DELAY_MS } from './createAnnouncer';
import { createRouteRequester } from './createRouteRequester';
import { GuidanceSession } from './GuidanceSession';
import { createGuidanceStorage, type SavedGuidance } from './savedGuidance';
import { viewSession } from './sessionView';

const ESTIMATE_INTERVAL_MS = 1000;

const IDLE_STATE: GuidanceState = {
  status: 'idle',
  target: null,
  lines: [],
  travelledFraction: 0,
  position: null,
  isGpsLost: false,
  nextManeuver: null,
  distanceToManeuverM: 0,
  followingManeuver: null,
  remainingDistanceM: 0,
  remainingDurationS: 0,
  speedLimitKmh: null,
  rejoin: null,
  resumeOffer: null,
};

interface Dependencies extends Pick<Adapters, 'clock' | 'keyValueStore' | 'reportError'> {
  directions: Directions;
  location: Pick<LocationService, 'store'>;
  routes: Pick<RouteService, 'getRoute'>;
  settings: Pick<SettingsService, 'store'>;
  voice: VoiceService;
}

function describeTarget(target: GuidanceTarget): NonNullable<GuidanceState['target']> {
  if (target.kind === 'destination') {
    const { name, lat, lon } = target.destination;
    return { name, routeId: null, end: { lat, lon } };
  }
  const { id, name, segments } = target.route;
  const { lat, lon } = target.isReversed ? segments[0][0] : segments.slice(-1)[0].slice(-1)[0];
  return { name, routeId: id, end: { lat, lon } };
}

export function createGuidanceService(dependencies: Dependencies): GuidanceService {
  const { clock, location, reportError, voice } = dependencies;
  const store = createStore<GuidanceState>(() => IDLE_STATE);
  const storage = createGuidanceStorage(dependencies);
  const requestRoute = createRouteRequester(dependencies);
  /** Null while idle and after arrival. */
  let active: { session: GuidanceSession; announce: Announce } | null = null;
  let offeredGuidance: SavedGuidance | null = null;
  let lastFixAtMs = 0;
  let cancelEstimate = (): void => {};

  function endSession(): void {
    active?.session.stop();
    active = null;
    cancelEstimate();
  }

  function publishState(): void {
    if (!active) return;
    const { session, announce } = active;
    const match = session.follower?.progress.match;
    if (match?.isReversed) return reverseTrack(session);

    const fixAgeMs = session.fix ? clock.getMonotonicMs() - lastFixAtMs : 0;
    const isGpsLost = fixAgeMs >= OUTAGE_DURATION_MS;
    const outageS = isGpsLost ? fixAgeMs / 1000 : 0;
    const view = viewSession(session, outageS, store.getState().lines);
    cancelEstimate();
    if (view.status === 'arrived') {
      endSession();
      storage.clearGuidance();
    } else {
      storage.saveGuidance(session);
      const delayMs = isGpsLost ? ESTIMATE_INTERVAL_MS : OUTAGE_DURATION_MS - fixAgeMs;
      if (session.fix) cancelEstimate = clock.startTimer(publishState, delayMs);
    }
    const state = { ...store.getState(), ...view, isGpsLost };
    announce(state, outageS);
    store.setState(state);
  }

  function applyFix(fix: LocationFix): void {
    if (!active) return;
    if (isFixUsable(fix)) {
      lastFixAtMs = clock.getMonotonicMs();
      active.session.applyFix(fix);
    }
    publishState();
  }

  function startSession({ target, avoidsTolls, resumeFraction }: SavedGuidance): void {
    endSession();
    offeredGuidance = null;
    const context = { clock, requestRoute, reportError, onChange: publishState };
    const session = new GuidanceSession(context, target, avoidsTolls, resumeFraction);
    active = { session, announce: createAnnouncer(dependencies, session) };
    voice.cancelPrompts();
    storage.saveGuidance(session);
    store.setState({ ...IDLE_STATE, status: 'waitingForLocation', target: describeTarget(target) });
    session.start();
    const { fix } = location.store.getState();
    if (isFixCurrent(fix, clock)) applyFix(fix);
  }

  function reverseTrack({ target, coveredFraction }: GuidanceSession): void {
    if (target.kind !== 'track') return;
    startSession({
      target: { ...target, isReversed: !target.isReversed, joinAt: 'nearest' },
      avoidsTolls: false,
      resumeFraction: coveredFraction,
    });
    voice.announcePrompt(strings.guidance.speech.reversed, NOTICE_MAX_DELAY_MS);
  }

  function stopGuidance(): void {
    endSession();
    offeredGuidance = null;
    storage.clearGuidance();
    voice.cancelPrompts();
    store.setState(IDLE_STATE);
  }

  location.store.subscribe(({ fix }) => {
    // Recording listens to the same store, and an exception here would keep the fix from it.
    try {
      if (fix) applyFix(fix);
    } catch (error) {
      reportError(error);
    }
  });

  return {
    store,
    async loadResumeOffer() {
      const savedGuidance = await storage.readGuidance();
      if (!savedGuidance || store.getState().status !== 'idle') return;
      offeredGuidance = savedGuidance;
      const { name, routeId } = describeTarget(savedGuidance.target);
      store.setState({ resumeOffer: { name, routeId } });
    },
    startGuidance(target) {
      const avoidsTolls = target.kind === 'destination' && target.route.tollSegments === 0;
      startSession({ target, avoidsTolls, resumeFraction: 0 });
    },
    resumeGuidance() {
      if (offeredGuidance) startSession(offeredGuidance);
    },
    discardResumeOffer() {
      if (offeredGuidance) stopGuidance();
    },
    stopGuidance,
  };
}
