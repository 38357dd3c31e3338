import { strings } from '../i18n';
import type { Maneuver, ManeuverModifier } from '../types/directions';

const SIDES: Record<ManeuverModifier, 'left' | 'straight' | 'right'> = {
  straight: 'straight',
  uturn: 'straight',
  slightLeft: 'left',
  left: 'left',
  sharpLeft: 'left',
  slightRight: 'right',
  right: 'right',
  sharpRight: 'right',
};

/** Short banner text without the road name, such as "Turn right" or "2nd exit". */
export function describeManeuver({ type, modifier, exitNumber }: Maneuver): string {
  const { maneuvers, numberedExit } = strings.guidance;
  switch (type) {
    case 'depart':
    case 'arrive':
    case 'ferry':
      return maneuvers[type];
    case 'roundabout':
    case 'roundaboutExit':
      return exitNumber === null ? maneuvers[type] : numberedExit(exitNumber);
    case 'turn':
      return maneuvers.turn[modifier];
    default:
      return maneuvers[type][SIDES[modifier]];
  }
}
