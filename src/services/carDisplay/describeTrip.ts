import { strings } from '../../i18n';
import type {
  CarAlternative,
  CarEstimate,
  CarGuidanceCard,
  CarListContent,
  CarNavigation,
  CarTemplate,
  CarTripPreview,
} from '../../types/carDisplay';
import type { DriveRequest } from '../../types/drive';
import type { GuidanceState } from '../../types/guidance';
import type { Services } from '../../types/services';
import { describeGuidance } from '../../utils/describeGuidance';
import { describeManeuver } from '../../utils/describeManeuver';
import { describeRoute } from '../../utils/describeRoute';
import { type Formatter, joinQuantity, roundDistance } from '../../utils/formatter';
import { getCarFormatter } from './carSession';
import { describeRefusalReason } from './describeRefusal';
import {
  createLoadingContent,
  createMessageContent,
  OUTSIDE_REGIONS,
  WAITING_FOR_LOCATION,
} from './listContent';

const CARD_ICONS = { arrived: 'flag', pointer: 'compass', waiting: 'locate' } as const;

function roundEstimate(distanceM: number, durationS: number, formatter: Formatter): CarEstimate {
  const minuteCount = durationS > 0 ? Math.max(1, Math.round(durationS / 60)) : 0;
  return { distance: roundDistance(distanceM, formatter.units), durationS: minuteCount * 60 };
}

function describePreviewStatus(services: Services): CarListContent | null {
  const { status, retryInS } = services.routePreview.store.getState();
  const text = strings.plan.preview;
  switch (status) {
    case 'idle':
    case 'ready':
      return null;
    case 'loading':
      return createLoadingContent(text.loading);
    case 'waitingForLocation':
      return createMessageContent(WAITING_FOR_LOCATION);
    case 'locationDenied':
      return createMessageContent(describeRefusalReason(services, status));
    case 'outsideRegions':
      return createMessageContent(OUTSIDE_REGIONS);
    case 'noRoute':
      return createMessageContent({ icon: 'trail-sign', ...text.noRoute });
    case 'rateLimited':
      // The countdown's timer stops while an iPhone is locked, so the driver can retry too.
      return createMessageContent(
        { icon: 'hourglass', ...text.rateLimited(retryInS ?? 0) },
        { type: 'retryPreview' },
      );
    case 'failed':
    case 'unreachable':
      return createMessageContent(
        { icon: 'alert-circle', ...text[status] },
        { type: 'retryPreview' },
      );
  }
}

/** Null unless a destination is chosen and has no routes to show. */
export function describePendingPreview(services: Services): CarTemplate | null {
  const { destination } = services.routePreview.store.getState();
  const content = describePreviewStatus(services);
  if (!destination || !content) return null;
  return { kind: 'list', id: `preview ${destination.id}`, title: destination.name, ...content };
}

export function describeTripPreview(services: Services): CarTripPreview | null {
  const { destination, routes, selectedIndex } = services.routePreview.store.getState();
  if (!destination || routes.length === 0) return null;

  const formatter = getCarFormatter(services);
  const alternatives = routes.map((route, index): CarAlternative => {
    const { via, tolls, delay } = describeRoute(route, formatter, services.clock.getWallTimeMs());
    return {
      title: via ?? strings.car.routeNumber(index + 1),
      detail: delay ? `${tolls} · ${strings.car.trafficDelay(delay)}` : tolls,
      estimate: roundEstimate(route.distanceM, route.durationS, formatter),
    };
  });
  const origin = routes[0].geometry[0];
  return { kind: 'preview', origin, destination, alternatives, selectedIndex };
}

function describeCard(state: GuidanceState, formatter: Formatter): CarGuidanceCard {
  const { symbol, headline, detail, followingManeuver } = describeGuidance(state, formatter);
  if (symbol.kind === 'maneuver') {
    return {
      kind: 'maneuver',
      distance: roundDistance(state.distanceToManeuverM, formatter.units),
      step: { maneuver: symbol.maneuver, instruction: detail },
      followingStep: followingManeuver && {
        maneuver: followingManeuver,
        instruction: describeManeuver(followingManeuver),
      },
    };
  }
  const icon = CARD_ICONS[symbol.kind];
  if (typeof headline === 'string') return { kind: 'message', icon, title: headline, detail };
  // CarPlay shows only the title of a message.
  return { kind: 'message', icon, title: `${detail} · ${joinQuantity(headline)}`, detail: '' };
}

export function describeNavigation(services: Services): CarNavigation | null {
  const state = services.guidance.store.getState();
  if (!state.target) return null;
  const formatter = getCarFormatter(services);
  return {
    kind: 'navigation',
    destination: { ...state.target.end, name: state.target.name },
    estimate: roundEstimate(state.remainingDistanceM, state.remainingDurationS, formatter),
    card: describeCard(state, formatter),
  };
}

/** The car enters navigation as soon as Start is pressed, before the recorder has answered. */
export function describeStartingNavigation(
  services: Services,
  { target }: DriveRequest,
): CarNavigation | null {
  if (target === null || target === 'resume' || target.kind === 'track') return null;
  const { destination, route } = target;
  return {
    kind: 'navigation',
    destination,
    estimate: roundEstimate(route.distanceM, route.durationS, getCarFormatter(services)),
    card: {
      kind: 'message',
      icon: 'navigate',
      title: strings.drive.recordingStatus.starting,
      detail: destination.name,
    },
  };
}
