import { registerCarDisplay } from '../../src/adapters/carDisplay/registerCarDisplay';
import { createCarDisplay } from '../../src/services/carDisplay/createCarDisplay';
import { createTestServices } from '../fakes/createTestServices';
import { emitFix } from '../fakes/driving';
import { flushPromises } from '../fakes/FakeClock';
import { FAKE_VIEWS } from '../screens/renderApp';
import { carHost } from './fakeCarHost';

/** The real services, controller, adapter and library over the fake host. */
export async function connectCarHost() {
  const app = await createTestServices();
  const carDisplay = createCarDisplay(app.services);
  registerCarDisplay({ carDisplay, services: app.services, views: FAKE_VIEWS });
  carHost.connect();
  await flushPromises();
  emitFix(app);
  return { ...app, app, carDisplay };
}

/** Presses the buttons and rows of the top template that have these titles, in turn. */
export async function pressTitles(...titles: string[]) {
  for (const title of titles) {
    const {
      headerActions = [],
      actions = [],
      buttons = [],
      sections = [],
      results,
    } = carHost.getTop().config;
    const rows = (results ?? sections[0])?.items ?? [];
    const control = [...headerActions, ...actions, ...buttons, ...rows].find(
      (candidate) => (candidate.title?.text ?? candidate.title ?? candidate.type) === title,
    );
    control.onPress();
    await flushPromises();
  }
}
