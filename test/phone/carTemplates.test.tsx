import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';

import { DESTINATION } from '../fakes/driving';
import { flushPromises } from '../fakes/FakeClock';
import { runAndRender } from '../screens/renderApp';
import { connectCarHost, pressTitles } from './connectCarHost';
import { carHost } from './fakeCarHost';

jest.mock('react-native-nitro-modules', () => jest.requireActual('./fakeCarHost'));

const isAndroid = Platform.OS === 'android';
const listStackKinds = () => carHost.stack.map(({ kind }) => kind);
const countCalls = (name: string) => carHost.calls.filter((call) => call === name).length;

async function typeSearch(text: string) {
  carHost.getTop().config.onSearchTextChanged(text);
  await flushPromises();
}

describe(`car templates on ${Platform.OS}`, () => {
  it('keep the map within four header and four map buttons', async () => {
    const { services } = await connectCarHost();
    await pressTitles('Record');
    const { headerActions, mapButtons } = carHost.getTop().config;

    expect(services.recording.store.getState().status).toBe('recording');
    expect(headerActions.map(({ alignment }) => alignment)).toEqual(
      isAndroid ? Array(4).fill(undefined) : ['leading', 'leading', 'trailing', 'trailing'],
    );
    expect(mapButtons).toHaveLength(2);
  });

  it('draw icons from the bundled font', async () => {
    await connectCarHost();
    expect(carHost.getTop().config.mapButtons[0].image).toMatchObject({
      fontName: 'Ionicons',
      glyph: expect.any(Number),
    });
  });

  it('keep a list within the row limit', async () => {
    const { services } = await connectCarHost();
    for (let index = 0; index < 20; index += 1) {
      services.search.addRecentSearch({ kind: 'text', query: `search ${index}` });
    }
    await pressTitles('Where to?', 'Recent searches');
    expect(carHost.getTop().config.sections[0].items).toHaveLength(isAndroid ? 6 : 12);
  });

  it('reach the deepest list within a depth of five', async () => {
    await connectCarHost();
    await pressTitles('Where to?', 'Nearby', 'Fuel');
    expect(listStackKinds()).toEqual(['map', 'list', 'grid', 'list']);
    expect(carHost.getTop().config.sections[0].items[0]).toMatchObject({
      title: { text: 'Harbour Fuel' },
      detailedText: { text: '800 m · 2 Harbour Road, Eastmere' },
    });
  });

  it('go back one at a time', async () => {
    await connectCarHost();
    await pressTitles('Where to?', 'Nearby', 'Fuel', 'back');
    expect(listStackKinds()).toEqual(['map', 'list', 'grid']);
  });

  it('give way to the trip selector', async () => {
    await connectCarHost();
    await pressTitles('Where to?', 'Nearby', 'Fuel', 'Harbour Fuel');
    expect(listStackKinds()).toEqual(['map']);
    expect(carHost.selector.trips).toHaveLength(3);
  });

  it('answer every change of the search text once, even with the same results', async () => {
    await connectCarHost();
    await pressTitles('Where to?', 'Search');
    await typeSearch('volt');
    await typeSearch('voltw');
    expect(countCalls('updateSearchResults')).toBe(2);
    expect(carHost.getTop().config.results.items).toMatchObject([
      { title: { text: 'Voltway Charging' } },
    ]);
  });

  it('follow the driver out of the search', async () => {
    const { carDisplay } = await connectCarHost();
    await pressTitles('Where to?', 'Search');
    if (isAndroid) await pressTitles('back');
    else {
      carHost.stack.pop();
      carHost.getTop().config.onDidAppear();
      await flushPromises();
    }
    expect(carDisplay.store.getState()?.templates).toHaveLength(1);
    expect(listStackKinds()).toEqual(['map', 'list']);
  });

  it('keep a refusal within the button limit, with a way back', async () => {
    const { adapters, carDisplay, services } = await connectCarHost();
    adapters.recorder.isStartAllowed = false;
    services.routePreview.openPreview(DESTINATION);
    await flushPromises();
    carDisplay.performAction({ type: 'startSelectedAlternative', shouldRecord: true });
    await flushPromises();
    expect(carHost.getTop().config.actions.map(({ title }) => title)).toEqual([
      'Navigate only',
      'Retry',
      ...(isAndroid ? [] : ['Cancel']),
    ]);

    await pressTitles(isAndroid ? 'back' : 'Cancel');
    expect(listStackKinds()).toEqual(['map']);
  });

  it('send nothing while only the REC timer changes', async () => {
    const { adapters } = await connectCarHost();
    await pressTitles('Record');
    carHost.calls = [];
    await adapters.clock.advanceTime(10_000);
    expect(carHost.calls).toEqual([]);
  });

  it("open results for the assistant's request", async () => {
    await connectCarHost();
    carHost.emitEvent('voiceInput', undefined, 'Lighthouse');
    await flushPromises();
    expect(carHost.getTop().config.sections[0].items[0].title.text).toBe('Lighthouse Museum');
  });
});

describe(`car alerts on ${Platform.OS}`, () => {
  it('are not repeated after the car has timed them out', async () => {
    const { adapters, services } = await connectCarHost();
    await pressTitles('Record');
    await services.recording.lockRecentFootage();
    await flushPromises();
    expect(carHost.alert.title.text).toBe('Clip locked');

    carHost.alert.onDidDismiss('timeout');
    await adapters.clock.advanceTime(2000);
    expect(countCalls('showNavigationAlert')).toBe(1);
  });

  it('wait until the car shows the app', async () => {
    const { adapters } = await connectCarHost();
    await pressTitles('Record');
    carHost.emitEvent('renderState', 'didDisappear');
    adapters.recorder.interruptCapture('background');
    await flushPromises();
    expect(carHost.alert).toBeNull();

    carHost.emitEvent('renderState', 'didAppear');
    await flushPromises();
    expect(carHost.alert.title.text).toBe('Recording interrupted');
  });
});

describe(`the car's map root on ${Platform.OS}`, () => {
  it('shows the map and the recording status without a phone screen', async () => {
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    await connectCarHost();
    await pressTitles('Record');
    const MapRoot = registerComponent.mock.lastCall![1]();

    render(<MapRoot colorScheme="dark" window={{ width: 800, height: 480, scale: 2 }} />);
    await runAndRender();

    expect(screen.getByTestId('app-map')).toBeOnTheScreen();
    expect(screen.getByText('REC 0:00 · Phone is recording')).toBeOnTheScreen();
  });
});
