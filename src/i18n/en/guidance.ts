const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

function formatOrdinal(count: number): string {
  const isTeen = count % 100 >= 11 && count % 100 <= 13;
  return `${count}${isTeen ? 'th' : (ORDINAL_SUFFIXES[count % 10] ?? 'th')}`;
}

function lowerFirstLetter(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

export const guidance = {
  maneuvers: {
    depart: 'Follow the route',
    arrive: 'Arrive',
    ferry: 'Take the ferry',
    turn: {
      straight: 'Continue straight',
      slightLeft: 'Bear left',
      left: 'Turn left',
      sharpLeft: 'Turn sharp left',
      slightRight: 'Bear right',
      right: 'Turn right',
      sharpRight: 'Turn sharp right',
      uturn: 'Make a U-turn',
    },
    fork: { left: 'Keep left', straight: 'Keep straight', right: 'Keep right' },
    onRamp: {
      left: 'Take the ramp on the left',
      straight: 'Take the ramp',
      right: 'Take the ramp on the right',
    },
    offRamp: { left: 'Exit left', straight: 'Take the exit', right: 'Exit right' },
    merge: { left: 'Merge left', straight: 'Merge', right: 'Merge right' },
    roundabout: 'Enter the roundabout',
    roundaboutExit: 'Exit the roundabout',
  },
  numberedExit: (exitNumber: number): string => `${formatOrdinal(exitNumber)} exit`,
  speech: {
    atRoundabout: (exit: string): string => `At the roundabout, take the ${exit}`,
    onto: (action: string, road: string): string => `${action} onto ${road}`,
    inDistance: (distance: string, action: string): string =>
      `In ${distance}, ${lowerFirstLetter(action)}`,
    then: (first: string, second: string): string => `${first}, then ${lowerFirstLetter(second)}`,
    continueFor: (distance: string): string => `Continue for ${distance}`,
    willArrive: 'You will arrive',
    arrivedAtDestination: 'You have arrived',
    arrivedAtRouteEnd: 'You have reached the end of the route',
    rerouting: 'Rerouting',
    offRoute: 'You are off the route',
    onRoute: 'You are on the route',
    headToRoute: 'Head to the route',
    reversed: 'Following the route in reverse',
    gpsLost: 'GPS signal lost',
    meters: (count: number): string => `${count} meters`,
    kilometers: (count: number): string => (count === 1 ? '1 kilometer' : `${count} kilometers`),
    feet: (count: number): string => `${count} feet`,
    miles: (count: number): string => (count === 1 ? '1 mile' : `${count} miles`),
    /** Indexed by the number of quarters, less one. */
    quarterMiles: ['a quarter mile', 'half a mile', 'three quarters of a mile'],
  },
};
