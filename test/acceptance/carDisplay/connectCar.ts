import { createCarDisplay } from '../../../src/services/carDisplay/createCarDisplay';
import type { CarAction, CarButton } from '../../../src/types/carDisplay';
import type { RoutePoint } from '../../../src/types/route';
import { createTestServices, type TestApp } from '../../fakes/createTestServices';
import { emitFix } from '../../fakes/driving';
import { flushPromises } from '../../fakes/FakeClock';
import { createFile, formatGpx, formatTrack } from '../../fixtures/routes/routeFiles';

/** A connected car display, operated through the labels that the driver sees. */
export function connectCar(app: TestApp) {
  const carDisplay = createCarDisplay(app.services);
  carDisplay.setConnected(true);
  const getState = () => carDisplay.store.getState()!;

  function listButtons(): CarButton[] {
    const { map, templates } = getState();
    const template = templates.at(-1);
    if (!template) return [...map.leadingButtons, ...map.trailingButtons, ...map.mapButtons];
    return 'rows' in template ? template.rows : template.buttons;
  }

  async function performAction(action: CarAction) {
    carDisplay.performAction(action);
    await flushPromises();
  }

  return {
    setConnected: carDisplay.setConnected,
    store: carDisplay.store,
    performAction,
    get state() {
      return getState();
    },
    get template() {
      return getState().templates.at(-1);
    },
    get labels() {
      return listButtons().map(({ label }) => label);
    },
    get statusTexts() {
      return getState().statuses.map(({ text }) => text);
    },
    async pressButtons(...labels: string[]) {
      for (const label of labels) {
        const button = listButtons().find((candidate) => candidate.label === label);
        if (!button) throw new Error(`No button has the label "${label}"`);
        await performAction(button.action);
      }
    },
  };
}

/** A started app with a position and a connected car. No phone screen is mounted. */
export async function createCarFixture() {
  const app = await createTestServices();
  const car = connectCar(app);
  await flushPromises();
  emitFix(app);
  return { ...app, app, car };
}

export async function importTrack(
  { adapters, services }: TestApp,
  name: string,
  points: RoutePoint[],
) {
  const file = createFile('route.gpx', formatGpx(formatTrack(name, points)));
  const result = services.routeImport.importFile(file);
  await adapters.clock.advanceTime(100);
  await result;
}
