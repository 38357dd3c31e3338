import { HybridAutoPlay, setIconFont } from '@iternio/react-native-auto-play';

import { strings } from '../../i18n';
import type { CarAction } from '../../types/carDisplay';
import type { LatLon } from '../../types/geo';
import { CarConnection } from './CarConnection';
import { ICON_FONT_NAME } from './carImages';
import type { CarDependencies } from './createMapRoot';

/** "Navigate to…", spoken to Android Auto's assistant or sent by another car app. */
function convertNavigationRequest(position?: LatLon, query?: string): CarAction | null {
  if (position) {
    const id = `${position.lat},${position.lon}`;
    const name = query || strings.plan.droppedPin;
    return { type: 'choosePlace', place: { ...position, id, name, category: null, address: null } };
  }
  return query ? { type: 'showResults', query: { kind: 'text', query } } : null;
}

/** Shows `carDisplay` on CarPlay and Android Auto. Call it while the bundle loads. */
export function registerCarDisplay(dependencies: CarDependencies): void {
  const { carDisplay } = dependencies;
  let connection: CarConnection | null = null;
  setIconFont(ICON_FONT_NAME);

  // The library also calls this listener at once when the car started the app.
  HybridAutoPlay.addListener('didConnect', () => {
    connection?.close();
    carDisplay.setConnected(true);
    connection = new CarConnection(dependencies);
  });
  HybridAutoPlay.addListener('didDisconnect', () => {
    connection?.close();
    connection = null;
    carDisplay.setConnected(false);
  });
  HybridAutoPlay.addListenerVoiceInput((position, query) => {
    const action = convertNavigationRequest(position, query);
    if (action) carDisplay.performAction(action);
  });
}
