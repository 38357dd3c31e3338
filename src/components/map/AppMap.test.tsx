import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { ViewsContext } from '../../contexts/ViewsContext';
import { AppMap } from './AppMap';
import { useMarkerPosition } from './useMarkerPosition';

const START = { lat: 42.5, lon: 1.5, headingDeg: 0 };
const NEXT = { lat: 42.5002, lon: 1.5, headingDeg: 0 };
const CENTER_CAMERA = { kind: 'center', center: START, zoom: 15 };
const FOLLOW_CAMERA = { kind: 'follow', zoom: 16, pitchDeg: 50 };
const ROUTE_POINTS = [START, { lat: 42.6, lon: 1.5 }];

function FakeMarker({ marker }) {
  return (
    <View testID={marker.id} position={useMarkerPosition(marker)}>
      {marker.content}
    </View>
  );
}

function FakeMapView({ markers, ...props }) {
  return (
    <View testID="map" {...props}>
      {markers.map((marker) => (
        <FakeMarker key={marker.id} marker={marker} />
      ))}
    </View>
  );
}

function createMap(content, MapView = FakeMapView) {
  return (
    <ViewsContext value={{ MapView }}>
      <AppMap camera={CENTER_CAMERA} {...content} />
    </ViewsContext>
  );
}

function createRouteLine(points = ROUTE_POINTS) {
  return { id: 'best', role: 'route', segments: [points] };
}

function getMapProps() {
  return screen.getByTestId('map').props;
}

function getRouteShape() {
  return getMapProps().sources.find((source) => source.id === 'route').shape;
}

function getDimmedFraction() {
  return getMapProps().layers.find((layer) => layer.gradient).gradient[3];
}

function resizeMap(width, height) {
  fireEvent(screen.getByTestId('app-map'), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
}

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('without a working map', () => {
  it('says so when the build has no map view', () => {
    render(createMap({}, null));

    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
    expect(screen.getByText(/still work/)).toBeOnTheScreen();
  });

  it('says so when the map view throws', () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});

    render(
      createMap({}, () => {
        throw new Error('renderer failed');
      }),
    );

    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  });

  it('leaves out the explanation in a small inset', () => {
    render(createMap({}, null));

    resizeMap(150, 120);

    expect(screen.queryByText(/still work/)).toBeNull();
  });
});

describe('lines', () => {
  it('does not resend the route when the position, progress and connector change', () => {
    render(createMap({ lines: [createRouteLine()], position: START }));
    const shape = getRouteShape();

    const connector = { id: 'back', role: 'connector', segments: [[NEXT, START]] };
    screen.rerender(
      createMap({ lines: [createRouteLine(), connector], position: NEXT, travelledFraction: 0.3 }),
    );

    expect(getRouteShape()).toBe(shape);
  });

  it('sends a new route as longitude and latitude', () => {
    render(createMap({ lines: [createRouteLine()] }));

    screen.rerender(createMap({ lines: [createRouteLine([START, NEXT])] }));

    expect(getRouteShape().features[0].geometry.coordinates).toEqual([
      [1.5, 42.5],
      [1.5, 42.5002],
    ]);
  });

  it('leaves out a segment of one point, which is not a valid LineString', () => {
    render(createMap({ lines: [createRouteLine([START])] }));

    expect(getRouteShape().features).toEqual([]);
  });

  it('dims the travelled share of the route', () => {
    render(createMap({ lines: [createRouteLine()], travelledFraction: 0.3 }));

    expect(getDimmedFraction()).toBeCloseTo(0.3);
  });

  it('does not dim ahead of a gliding follow camera', () => {
    const content = { camera: FOLLOW_CAMERA, lines: [createRouteLine()] };
    render(createMap({ ...content, position: START, travelledFraction: 0.3 }));

    screen.rerender(createMap({ ...content, position: NEXT, travelledFraction: 0.4 }));

    expect(getDimmedFraction()).toBeCloseTo(0.3);
  });
});

describe('markers', () => {
  it('makes a place pin a button with the name of the place', () => {
    const onPinPress = jest.fn();
    const pin = { ...START, id: 'place-1', kind: 'place', category: 'fuel', name: 'Gull Fuel' };
    render(createMap({ pins: [pin], onPinPress }));

    fireEvent.press(screen.getByRole('button', { name: 'Gull Fuel' }));

    expect(onPinPress).toHaveBeenCalledWith('place-1');
  });

  it('labels the destination as an image', () => {
    render(createMap({ pins: [{ ...START, id: 'end', kind: 'destination' }], onPinPress() {} }));

    expect(screen.getByRole('img', { name: 'Destination' })).toBeOnTheScreen();
  });

  it('glides the position marker halfway in half a second', () => {
    render(createMap({ position: START }));
    screen.rerender(createMap({ position: NEXT }));

    act(() => jest.advanceTimersByTime(500));

    expect(screen.getByTestId('position').props.position.lat).toBeCloseTo(42.5001, 5);
  });

  it('moves the position marker at once when gliding is off', () => {
    render(createMap({ position: START, isPositionGliding: false }));

    screen.rerender(createMap({ position: NEXT, isPositionGliding: false }));

    expect(screen.getByTestId('position').props.position.lat).toBe(NEXT.lat);
  });
});

describe('the camera', () => {
  it('keeps a center camera still when the position or the view size changes', () => {
    render(createMap({ position: START }));
    const { cameraMove } = getMapProps();

    screen.rerender(createMap({ position: NEXT }));
    resizeMap(390, 500);

    expect(getMapProps().cameraMove).toBe(cameraMove);
  });

  it('moves again for a new camera object with the same values', () => {
    render(createMap({}));
    const { cameraMove } = getMapProps();

    screen.rerender(createMap({ camera: { ...CENTER_CAMERA } }));

    expect(getMapProps().cameraMove).not.toBe(cameraMove);
  });

  describe('after a pan while following', () => {
    beforeEach(() => {
      render(createMap({ camera: FOLLOW_CAMERA, position: START }));
      act(() => getMapProps().onGestureMove());
      screen.rerender(createMap({ camera: FOLLOW_CAMERA, position: NEXT }));
    });

    it('stays where it is', () => {
      expect(getMapProps().cameraMove.center.lat).toBe(START.lat);
    });

    it('pins the position marker to the map', () => {
      expect(screen.getByTestId('position')).toContainElement(
        screen.getByLabelText('Your position'),
      );
    });

    it('resumes following by itself', () => {
      act(() => jest.advanceTimersByTime(6000));

      expect(getMapProps().cameraMove.center.lat).toBe(NEXT.lat);
    });
  });
});
