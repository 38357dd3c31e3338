import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { MapErrorBoundary } from '../../components/map/MapErrorBoundary';
import { createMapboxMapView } from './createMapboxMapView';

const mockSetCamera = jest.fn();
const mockQueryFeatures = jest.fn();
const mockRenderSource = jest.fn((props) => props.children);

jest.mock('@rnmapbox/maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    setAccessToken: jest.fn(),
    setTelemetryEnabled: jest.fn(),
    MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ queryRenderedFeaturesInRect: mockQueryFeatures }));
      return <View testID="mapbox" {...props} />;
    },
    Camera({ ref }) {
      useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
      return null;
    },
    ShapeSource: (props) => mockRenderSource(props),
    LineLayer: (props) => <View testID={props.id} layerProps={props} />,
    MarkerView: (props) => <View testID="marker" {...props} />,
  };
});

const CAMERA_MOVE = {
  center: { lat: 42.5, lon: 1.5 },
  zoom: 16,
  headingDeg: 90,
  pitchDeg: 50,
  padding: { top: 1, right: 2, bottom: 3, left: 4 },
  durationMs: 1000,
  easing: 'linear',
};
const LAYER = { id: 'route-line', sourceId: 'route', color: '#8286FF', width: ['literal', 4] };
const PROPS = {
  isDark: true,
  cameraMove: CAMERA_MOVE,
  sources: [{ id: 'route', shape: { type: 'FeatureCollection', features: [] } }],
  layers: [LAYER],
  markers: [],
  isInteractive: true,
  attributionOffset: { left: 8, bottom: 200 },
  onGestureMove() {},
  onGestureEnd() {},
};

/** Returns a function that renders the same map with other props. */
async function renderMap(props = {}) {
  const MapView = createMapboxMapView('pk.test');
  const createMap = (overrides) => (
    <MapErrorBoundary fallback={<Text>Failed</Text>}>
      <MapView {...PROPS} {...overrides} />
    </MapErrorBoundary>
  );
  await renderAsync(createMap(props));
  return (nextProps) => screen.rerenderAsync(createMap(nextProps));
}

function getMapbox() {
  return screen.getByTestId('mapbox');
}

function moveCamera(isGestureActive) {
  fireEvent(getMapbox(), 'cameraChanged', { gestures: { isGestureActive } });
  fireEvent(getMapbox(), 'mapIdle', { properties: { center: [1.6, 42.6] } });
}

beforeEach(() => jest.clearAllMocks());

describe('configuration', () => {
  it('has no map view without a token', () => {
    delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN;

    expect(jest.requireActual('./index').MapView).toBeNull();
  });

  it('neither mounts a map nor sets telemetry until the token is set', async () => {
    setAccessToken.mockReturnValueOnce(new Promise(() => {}));

    await renderMap();

    expect(setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(setTelemetryEnabled).not.toHaveBeenCalled();
    expect(screen.queryByTestId('mapbox')).toBeNull();
  });

  it('turns telemetry off', async () => {
    await renderMap();

    expect(setTelemetryEnabled.mock.calls).toEqual([[false]]);
  });

  it('throws to the error boundary when the token cannot be set', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    setAccessToken.mockRejectedValueOnce(new Error('invalid token'));

    await renderMap();

    expect(screen.getByText('Failed')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});

describe('drawing', () => {
  it.each([
    [true, 'mapbox://styles/mapbox/dark-v11'],
    [false, 'mapbox://styles/mapbox/light-v11'],
  ])('with isDark %s uses %s', async (isDark, expectedUrl) => {
    await renderMap({ isDark });

    expect(getMapbox()).toHaveProp('styleURL', expectedUrl);
  });

  it('keeps the logo and the attribution above a panel', async () => {
    await renderMap();

    expect(getMapbox().props).toMatchObject({
      logoPosition: { bottom: 200 },
      attributionPosition: { bottom: 200 },
    });
  });

  it('subtracts the safe area inset that iOS adds to the logo position', async () => {
    await renderMap();

    fireEvent(getMapbox(), 'insetsChange', { nativeEvent: { insets: { left: 0, bottom: 34 } } });

    expect(getMapbox()).toHaveProp('logoPosition', { left: 8, bottom: 166 });
  });

  it('converts a camera move', async () => {
    await renderMap();

    expect(mockSetCamera).toHaveBeenLastCalledWith({
      centerCoordinate: [1.5, 42.5],
      zoomLevel: 16,
      heading: 90,
      pitch: 50,
      padding: { paddingTop: 1, paddingRight: 2, paddingBottom: 3, paddingLeft: 4 },
      animationDuration: 1000,
      animationMode: 'linearTo',
    });
  });

  it('does not repeat a camera move when something else changes', async () => {
    const rerenderMap = await renderMap();

    await rerenderMap({ isDark: false });

    expect(mockSetCamera).toHaveBeenCalledTimes(1);
  });

  it('changes a gradient without rendering its source again', async () => {
    const rerenderMap = await renderMap();
    const gradient = ['step', ['line-progress'], '#000000', 0.5, '#FFFFFF'];

    await rerenderMap({ layers: [{ ...LAYER, gradient }] });

    expect(screen.getByTestId('route-line').props.layerProps.style.lineGradient).toBe(gradient);
    expect(mockRenderSource).toHaveBeenCalledTimes(1);
  });

  it('anchors a marker at its longitude and latitude', async () => {
    await renderMap({ markers: [{ id: 'eta', lat: 42.5, lon: 1.5, anchor: 'bottom' }] });

    expect(screen.getByTestId('marker').props).toMatchObject({
      coordinate: [1.5, 42.5],
      anchor: { x: 0.5, y: 1 },
    });
  });
});

describe('gestures', () => {
  it('reports the line near a press', async () => {
    const onLinePress = jest.fn();
    mockQueryFeatures.mockResolvedValue({ features: [{ properties: { lineId: 'coast' } }] });
    await renderMap({ onLinePress });

    await act(() =>
      getMapbox().props.onPress({ properties: { screenPointX: 100, screenPointY: 300 } }),
    );

    expect(mockQueryFeatures).toHaveBeenCalledWith([278, 78, 322, 122], [], ['route-line']);
    expect(onLinePress).toHaveBeenCalledWith('coast');
  });

  it('reports the position of a long press', async () => {
    const onLongPress = jest.fn();
    await renderMap({ onLongPress });

    fireEvent(getMapbox(), 'longPress', { geometry: { coordinates: [1.6, 42.6] } });

    expect(onLongPress).toHaveBeenCalledWith({ lat: 42.6, lon: 1.6 });
  });

  it('reports the center after a pan', async () => {
    const onGestureEnd = jest.fn();
    await renderMap({ onGestureEnd });

    moveCamera(true);

    expect(onGestureEnd).toHaveBeenCalledWith({ lat: 42.6, lon: 1.6 });
  });

  it('reports nothing after a move that the app made', async () => {
    const onGestureEnd = jest.fn();
    await renderMap({ onGestureEnd });

    moveCamera(false);

    expect(onGestureEnd).not.toHaveBeenCalled();
  });
});
