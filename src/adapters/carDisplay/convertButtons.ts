import type {
  ActionButtonAndroid,
  ActionButtonIos,
  MapButton,
  MapButtons,
  MapHeaderActions,
  MapTemplate,
} from '@iternio/react-native-auto-play';

import { colorsByScheme } from '../../theme';
import type {
  CarButton,
  CarDisplay,
  CarHeaderButton,
  CarMapTemplate,
} from '../../types/carDisplay';
import { createGlyph } from './carImages';

export type PerformAction = CarDisplay['performAction'];

const MAP_BUTTON_BACKGROUND = {
  darkColor: colorsByScheme.dark.surfaceRaised,
  lightColor: colorsByScheme.light.surface,
};

/** Gives `items` the tuple type that the library requires. No items are passed as undefined. */
function toTuple<Item, const Length extends number>(
  items: Item[],
  allowedLengths: Length[],
): (Item[] & { length: Length }) | undefined {
  if (items.length === 0) return undefined;
  if (!allowedLengths.some((length) => length === items.length)) {
    throw new RangeError(`items.length must be one of ${allowedLengths}, received ${items.length}`);
  }
  return items as Item[] & { length: Length };
}

function toPair<Item>(items: Item[]): [Item] | [Item, Item] | undefined {
  return toTuple(items, [1, 2]) as [Item] | [Item, Item] | undefined;
}

export function convertHeaderButtons(
  { leadingButtons, trailingButtons }: CarMapTemplate,
  performAction: PerformAction,
): MapHeaderActions<MapTemplate> {
  function convertForIos(button: CarHeaderButton): ActionButtonIos {
    const onPress = (): void => performAction(button.action);
    if (button.isLabelVisible) return { type: 'text', title: button.label, onPress };
    return { type: 'image', image: createGlyph(button.icon), onPress };
  }

  function convertForAndroid(button: CarHeaderButton): ActionButtonAndroid {
    const converted = convertForIos(button);
    if (converted.type === 'image') return converted;
    return { ...converted, type: 'textImage', image: createGlyph(button.icon) };
  }

  return {
    android: toTuple([...leadingButtons, ...trailingButtons].map(convertForAndroid), [1, 2, 3, 4]),
    ios: {
      leadingNavigationBarButtons: toPair(leadingButtons.map(convertForIos)),
      // CarPlay lays out trailing buttons from the edge inwards.
      trailingNavigationBarButtons: toPair(trailingButtons.map(convertForIos).reverse()),
    },
  };
}

export function convertMapButtons(
  buttons: CarButton[],
  performAction: PerformAction,
): MapButtons<MapTemplate> | undefined {
  const converted = buttons.map(({ icon, action }): MapButton => ({
    type: 'custom',
    image: { ...createGlyph(icon), backgroundColor: MAP_BUTTON_BACKGROUND },
    onPress: () => performAction(action),
  }));
  return toTuple(converted, [1, 2, 3, 4]);
}
