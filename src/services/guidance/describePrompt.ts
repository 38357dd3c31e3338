import { strings } from '../../i18n';
import type { Maneuver } from '../../types/directions';
import type { SpeedUnits } from '../../types/settings';
import { describeManeuver } from '../../utils/describeManeuver';
import { METERS_PER_FOOT, METERS_PER_MILE } from '../../utils/units';
import type { Prompt } from './promptSchedule';

const { maneuvers, speech } = strings.guidance;

function roundToStep(value: number, step: number): number {
  return Math.max(step, Math.round(value / step) * step);
}

/** Rounded more coarsely than on screen, and with the unit spelled out. */
function describeDistance(distanceM: number, units: SpeedUnits): string {
  if (units === 'kmh') {
    const roundedM = roundToStep(distanceM, distanceM < 300 ? 50 : 100);
    if (roundedM < 1000) return speech.meters(roundedM);
    return speech.kilometers(roundToStep(distanceM / 1000, distanceM < 3000 ? 0.5 : 1));
  }
  const miles = distanceM / METERS_PER_MILE;
  if (miles < 0.19) return speech.feet(roundToStep(distanceM / METERS_PER_FOOT, 100));
  if (miles < 0.875) return speech.quarterMiles[Math.round(miles * 4) - 1];
  return speech.miles(roundToStep(miles, miles < 3 ? 0.5 : 1));
}

function describeAction(maneuver: Maneuver): string {
  if (maneuver.type === 'arrive') return speech.willArrive;
  if (maneuver.type === 'roundaboutExit') return maneuvers.roundaboutExit;
  const isExit = maneuver.type === 'roundabout' && maneuver.exitNumber !== null;
  return isExit ? speech.atRoundabout(describeManeuver(maneuver)) : describeManeuver(maneuver);
}

/** The sentence to speak, such as "In 200 meters, turn left onto Mill Lane". */
export function describePrompt(prompt: Prompt, units: SpeedUnits): string {
  const { stage, maneuver, distanceM, followingManeuvers } = prompt;
  const distance = describeDistance(distanceM, units);
  if (stage === 'continue') return speech.continueFor(distance);
  const hasRoadName = maneuver.name !== '' && maneuver.type !== 'ferry';
  const action = hasRoadName
    ? speech.onto(describeAction(maneuver), maneuver.name)
    : describeAction(maneuver);
  // Without its distance, "Exit the roundabout" could be taken for an earlier exit.
  const isImmediate =
    stage === 'now' && maneuver.type !== 'arrive' && maneuver.type !== 'roundaboutExit';
  return followingManeuvers
    .filter(({ type }) => type !== 'roundaboutExit')
    .map(describeAction)
    .reduce(speech.then, isImmediate ? action : speech.inDistance(distance, action));
}
