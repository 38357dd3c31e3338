import {
  type AutoManeuver,
  type BaseManeuver,
  ForkType,
  KeepType,
  type Maneuver as LibraryManeuver,
  ManeuverType,
  OffRampType,
  OnRampType,
  type RoutingManeuver,
  TrafficSide,
  type TravelEstimates,
  TurnType,
} from '@iternio/react-native-auto-play';

import { colorsByScheme } from '../../theme';
import type { CarEstimate, CarGuidanceCard, CarStep } from '../../types/carDisplay';
import type { Maneuver, ManeuverModifier } from '../../types/directions';
import { createGlyph, createManeuverImage } from './carImages';

export const CARD_COLOR = colorsByScheme.dark.maneuverBanner;

const TURN_TYPES: Record<Exclude<ManeuverModifier, 'uturn'>, TurnType> = {
  straight: TurnType.NoTurn,
  slightLeft: TurnType.SlightLeft,
  left: TurnType.NormalLeft,
  sharpLeft: TurnType.SharpLeft,
  slightRight: TurnType.SlightRight,
  right: TurnType.NormalRight,
  sharpRight: TurnType.SharpRight,
};

export function convertEstimate({ distance, durationS }: CarEstimate): TravelEstimates {
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  return { distanceRemaining: distance, timeRemaining: { seconds: durationS, timezone } };
}

/** The type is what an instrument cluster or head-up display draws its own arrow from. */
function classifyManeuver(
  { type, modifier, exitNumber, drivingSide }: Maneuver,
  base: Omit<BaseManeuver, 'maneuverType'>,
): LibraryManeuver {
  if (type === 'depart') return { ...base, maneuverType: ManeuverType.Depart };
  if (type === 'arrive') return { ...base, maneuverType: ManeuverType.Arrive };
  if (type === 'ferry') return { ...base, maneuverType: ManeuverType.EnterFerry };
  if (type === 'roundabout' || type === 'roundaboutExit') {
    return { ...base, maneuverType: ManeuverType.Roundabout, exitNumber: exitNumber ?? undefined };
  }
  if (modifier === 'straight') return { ...base, maneuverType: ManeuverType.Straight };
  if (modifier === 'uturn') {
    const turnType = drivingSide === 'right' ? TurnType.UTurnLeft : TurnType.UTurnRight;
    return { ...base, maneuverType: ManeuverType.Turn, turnType };
  }

  const isLeft = modifier === 'slightLeft' || modifier === 'left' || modifier === 'sharpLeft';
  switch (type) {
    case 'turn':
      return { ...base, maneuverType: ManeuverType.Turn, turnType: TURN_TYPES[modifier] };
    case 'fork': {
      const forkType = isLeft ? ForkType.Left : ForkType.Right;
      return { ...base, maneuverType: ManeuverType.Fork, forkType };
    }
    case 'merge': {
      const keepType = isLeft ? KeepType.Left : KeepType.Right;
      return { ...base, maneuverType: ManeuverType.Keep, keepType };
    }
    case 'onRamp': {
      const onRampType = isLeft ? OnRampType.SlightLeft : OnRampType.SlightRight;
      return { ...base, maneuverType: ManeuverType.OnRamp, onRampType };
    }
    case 'offRamp': {
      const offRampType = isLeft ? OffRampType.SlightLeft : OffRampType.SlightRight;
      return { ...base, maneuverType: ManeuverType.OffRamp, offRampType };
    }
  }
}

function convertStep(
  { maneuver, instruction }: CarStep,
  id: string,
  travelEstimates: TravelEstimates,
): RoutingManeuver {
  return {
    ...classifyManeuver(maneuver, {
      id,
      travelEstimates,
      trafficSide: maneuver.drivingSide === 'left' ? TrafficSide.Left : TrafficSide.Right,
      roadName: maneuver.name ? [maneuver.name] : undefined,
    }),
    type: 'routing',
    attributedInstructionVariants: [{ text: instruction }],
    symbolImage: createManeuverImage(maneuver),
    cardBackgroundColor: CARD_COLOR,
  };
}

export function convertCard(card: CarGuidanceCard): AutoManeuver {
  // The library's `loading` card pauses a CarPlay trip and never resumes it, so this is a message.
  if (card.kind === 'message') {
    return {
      type: 'message',
      title: card.title,
      text: card.detail || undefined,
      image: { ...createGlyph(card.icon), color: colorsByScheme.dark.onPrimary },
      cardBackgroundColor: CARD_COLOR,
    };
  }
  const { step, followingStep, distance } = card;
  // On CarPlay the library drops a known step when only the other is new: both ids change together.
  const id = JSON.stringify([step, followingStep]);
  const estimates = convertEstimate({ distance, durationS: 0 });
  const current = convertStep(step, `${id} current`, estimates);
  if (!followingStep) return [current] satisfies [RoutingManeuver];
  const following = convertStep(followingStep, `${id} following`, estimates);
  return [current, following] satisfies [RoutingManeuver, RoutingManeuver];
}
