import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CarDisplay, CarDisplayState } from '../../types/carDisplay';
import type { Services } from '../../types/services';
import type { Unsubscribe } from '../../types/store';
import { attemptOperation } from '../../utils/attemptOperation';
import { CarCommands } from './CarCommands';
import { type CarScreen, type CarSession, INITIAL_SESSION } from './carSession';
import { describeDisplay } from './describeDisplay';
import { describeNotice, listRecordingAlerts } from './describeRecording';

function listStartupScreens({ startup }: Services): CarScreen[] {
  const { status } = startup.store.getState();
  return status === 'starting' || status === 'ready' ? [] : [{ kind: 'startupFailure', status }];
}

function createSession(services: Services): CarSession {
  // A notice from before the connection is out of date.
  const oldNotice = describeNotice(services.recording.store.getState());
  return {
    ...INITIAL_SESSION,
    screens: listStartupScreens(services),
    dismissedAlertIds: oldNotice ? [oldNotice.id] : [],
  };
}

/** Keeps the car's own state in step with what happens on either display. */
function followServices(
  services: Services,
  session: StoreApi<CarSession>,
  commands: CarCommands,
): Unsubscribe[] {
  const { drive, location, recording, routePreview, routes, startup } = services;
  return [
    startup.store.subscribe(() => session.setState({ screens: listStartupScreens(services) })),
    routePreview.store.subscribe(({ destination }, previous) => {
      if (destination && destination !== previous.destination) session.setState({ screens: [] });
    }),
    drive.store.subscribe(({ startCount }, previous) => {
      if (startCount !== previous.startCount) session.setState({ screens: [] });
    }),
    routes.store.subscribe((state) => {
      const isDeleted = (screen: CarScreen): boolean =>
        'routeId' in screen && !state.routes.some(({ id }) => id === screen.routeId);
      session.setState(({ screens }) => ({
        screens: screens.filter((screen) => !isDeleted(screen)),
      }));
    }),
    location.store.subscribe(({ fix }) => {
      if (fix) commands.runWaitingSearch().catch(services.reportError);
    }),
    // A dismissed warning shows again if its cause ends and returns.
    recording.store.subscribe((state) => {
      const activeIds = listRecordingAlerts(state).map(({ id }) => id);
      session.setState(({ dismissedAlertIds }) => ({
        dismissedAlertIds: dismissedAlertIds.filter((id) => activeIds.includes(id)),
      }));
    }),
  ];
}

/** Describes the car's screen from the shared stores. It needs no phone screen and no timer. */
export function createCarDisplay(services: Services): CarDisplay {
  const { guidance, permissions, recording, routePreview, search, settings } = services;
  const store = createStore<CarDisplayState | null>(() => null);
  const session = createStore(() => INITIAL_SESSION);
  const commands = new CarCommands(services, session);
  let subscriptions: Unsubscribe[] = [];

  /** Runs inside the recorder's state changes, which an error here must not interrupt. */
  function publishState(): void {
    attemptOperation(
      () => store.setState(describeDisplay(services, session.getState()), true),
      services.reportError,
    );
  }

  return {
    store,
    setConnected(isConnected) {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      subscriptions = [];
      session.setState(createSession(services));
      services.drive.setCarConnected(isConnected);
      if (!isConnected) return store.setState(null, true);

      const sources = [guidance, permissions, recording, routePreview, search, settings];
      subscriptions = [
        ...followServices(services, session, commands),
        ...sources.map((source) => source.store.subscribe(publishState)),
        session.subscribe(publishState),
      ];
      publishState();
    },
    async performAction(action) {
      if (store.getState() === null) return;
      try {
        await commands.performAction(action);
      } catch (error) {
        services.reportError(error);
      }
    },
  };
}
