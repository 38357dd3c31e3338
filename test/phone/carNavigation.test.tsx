import {
  ManeuverType,
  type RoutingManeuver,
  TrafficSide,
  TurnType,
} from '@iternio/react-native-auto-play';
import { Platform } from 'react-native';

import { convertCard } from '../../src/adapters/carDisplay/convertManeuvers';
import { type Maneuver, MANEUVER_MODIFIERS, MANEUVER_TYPES } from '../../src/types/directions';
import { createTrackTarget, DESTINATION, startSearchedDrive } from '../fakes/driving';
import { flushPromises } from '../fakes/FakeClock';
import { connectCarHost, pressTitles } from './connectCarHost';
import { carHost } from './fakeCarHost';

jest.mock('react-native-nitro-modules', () => jest.requireActual('./fakeCarHost'));

async function connectWithPreview() {
  const fixture = await connectCarHost();
  fixture.services.routePreview.openPreview(DESTINATION);
  await flushPromises();
  return fixture;
}

function convertSteps(changes: Partial<Maneuver>, isFollowed = false) {
  const maneuver: Maneuver = {
    type: 'turn',
    modifier: 'left',
    name: '',
    exitNumber: null,
    drivingSide: 'right',
    ...changes,
  };
  const step = { maneuver, instruction: 'Mill Lane' };
  const distance = { value: 200, unit: 'meters' } as const;
  return convertCard({
    kind: 'maneuver',
    distance,
    step,
    followingStep: isFollowed ? step : null,
  }) as RoutingManeuver[];
}

describe(`the trip selector on ${Platform.OS}`, () => {
  it('has each alternative with its tolls, delay and two steps', async () => {
    await connectWithPreview();
    expect(carHost.selector.trips[1].routeChoices).toMatchObject([
      {
        summaryVariants: ['via Coast Road'],
        selectionSummaryVariants: ['No tolls · +6 min traffic'],
        steps: [{ name: 'Your position' }, { name: 'Easton', latitude: 48, longitude: 11.2 }],
      },
    ]);
  });

  it("follows the phone's choice without reopening", async () => {
    const { services } = await connectWithPreview();
    carHost.calls = [];
    services.routePreview.selectRoute(2);
    await flushPromises();
    expect(carHost.selector.selectedTripId).toBe('2');
    expect(carHost.calls).toEqual([]);
  });

  it("passes the car's choice to the phone", async () => {
    const { services } = await connectWithPreview();
    carHost.selector.onTripSelected('1', '1');
    expect(services.routePreview.store.getState().selectedIndex).toBe(1);
  });

  it('continues in the session that its Start button opened', async () => {
    await connectWithPreview();
    carHost.startSelectedTrip('1');
    await flushPromises();
    expect(carHost.calls).not.toContain('startNavigation');
    expect(carHost.calls).not.toContain('stopNavigation');
    expect(carHost.maneuvers).toMatchObject([
      { roadName: ['Coast Road'], maneuverType: ManeuverType.Turn, turnType: TurnType.NormalLeft },
    ]);
  });

  it('ends that session when the start is refused', async () => {
    const { adapters } = await connectWithPreview();
    adapters.recorder.isStartAllowed = false;
    carHost.startSelectedTrip('0');
    await flushPromises();
    expect(carHost.isNavigating).toBe(false);
    expect(carHost.getTop().kind).toBe('message');
  });

  it('ends a running session first, so that Start cannot open a second one', async () => {
    const { app, services } = await connectCarHost();
    await startSearchedDrive(app);
    services.routePreview.openPreview(DESTINATION);
    await flushPromises();
    expect(carHost.selector).not.toBeNull();
    expect(carHost.isNavigating).toBe(false);
  });
});

describe(`the navigation session on ${Platform.OS}`, () => {
  it('is reused for a new destination', async () => {
    const { app, services } = await connectCarHost();
    await startSearchedDrive(app);
    await services.drive.startDrive({ target: createTrackTarget(), shouldRecord: false });
    await flushPromises();
    expect(carHost.calls.filter((call) => call === 'startNavigation')).toHaveLength(1);
    expect(carHost.steps).toMatchObject([
      {
        name: 'Ridge Trail',
        travelEstimates: { distanceRemaining: { value: 1.5, unit: 'kilometers' } },
      },
    ]);
  });

  it('ends with End route', async () => {
    const { app } = await connectCarHost();
    await startSearchedDrive(app);
    await pressTitles('End route');
    expect(carHost.isNavigating).toBe(false);
  });

  it('ends guidance when the car starts its own navigation', async () => {
    const { app, services } = await connectCarHost();
    await startSearchedDrive(app);
    carHost.getTop().config.onStopNavigation();
    expect(services.guidance.store.getState().status).toBe('idle');
  });

  it('returns after the car disconnects and reconnects', async () => {
    const { adapters, app } = await connectCarHost();
    await startSearchedDrive(app);
    carHost.disconnect();
    carHost.connect();
    await flushPromises();
    expect(carHost.maneuvers).toMatchObject([{ roadName: ['Island Motorway'] }]);
    expect(adapters.outputs.errors).toEqual([]);
  });
});

describe('maneuvers', () => {
  it.each(MANEUVER_TYPES)('of type %s have an image for each direction and side', (type) => {
    for (const modifier of MANEUVER_MODIFIERS) {
      for (const drivingSide of ['left', 'right'] as const) {
        const [{ symbolImage }] = convertSteps({ type, modifier, drivingSide });
        expect(symbolImage).toMatchObject({ image: { uri: expect.stringMatching(/^data:image/) } });
      }
    }
  });

  it('circle a roundabout on the driving side', () => {
    const roundabout = { type: 'roundabout', modifier: 'straight', exitNumber: 2 } as const;
    const leftHand = convertSteps({ ...roundabout, drivingSide: 'left' })[0];
    expect(leftHand).toMatchObject({ trafficSide: TrafficSide.Left, exitNumber: 2 });
    expect(leftHand.symbolImage).not.toEqual(convertSteps(roundabout)[0].symbolImage);
  });

  it.each([
    ['right', TurnType.UTurnLeft],
    ['left', TurnType.UTurnRight],
  ] as const)(
    'make a U-turn across the oncoming lane when driving on the %s',
    (drivingSide, turnType) => {
      expect(convertSteps({ modifier: 'uturn', drivingSide })).toMatchObject([{ turnType }]);
    },
  );

  it('get a new id when a following step appears', () => {
    expect(convertSteps({}, true)[0].id).not.toBe(convertSteps({})[0].id);
  });
});
