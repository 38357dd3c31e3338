import {
  type DefaultRow,
  GridTemplate,
  type HeaderActionsAndroid,
  ListTemplate,
  MessageTemplate,
  SearchTemplate,
  type Section,
  type TextButton,
  type TextRow,
} from '@iternio/react-native-auto-play';
import { Platform } from 'react-native';

import { strings } from '../../i18n';
import {
  type CarListContent,
  type CarMessage,
  type CarRow,
  type CarTemplate,
  MAX_CAR_ROW_COUNT,
} from '../../types/carDisplay';
import { createGlyph } from './carImages';
import type { PerformAction } from './convertButtons';

const MAX_ANDROID_ROW_COUNT = 6;

export type NativeTemplate = GridTemplate | ListTemplate | MessageTemplate | SearchTemplate;

export interface TemplateCallbacks {
  performAction: PerformAction;
  onDidAppear(): void;
}

function limitRows<Row>(rows: Row[]): Row[] {
  return rows.slice(0, Platform.OS === 'android' ? MAX_ANDROID_ROW_COUNT : MAX_CAR_ROW_COUNT);
}

function convertRow(row: CarRow, performAction: PerformAction): DefaultRow<unknown> {
  return {
    type: 'default',
    title: { text: row.label },
    detailedText: row.detail ? { text: row.detail } : undefined,
    image: createGlyph(row.icon),
    onPress: () => performAction(row.action),
  };
}

function convertPlaceholder({ icon, title, detail }: CarMessage): TextRow {
  const detailedText = detail ? { text: detail } : undefined;
  return { type: 'text', title: { text: title }, detailedText, image: createGlyph(icon) };
}

export function convertList(
  { isLoading, placeholder, rows }: CarListContent,
  performAction: PerformAction,
): Section<ListTemplate> | undefined {
  // Without sections Android shows its spinner, and the rows that follow count as a refresh.
  if (isLoading && Platform.OS === 'android') return undefined;
  const items = [
    ...(placeholder ? [convertPlaceholder(placeholder)] : []),
    ...rows.map((row) => convertRow(row, performAction)),
  ];
  return { type: 'default', items: limitRows(items) };
}

/** Every search result must be pressable, so the placeholder is a row that does nothing. */
export function convertSearchResults(
  { placeholder, rows }: CarListContent,
  performAction: PerformAction,
): { type: 'default'; items: DefaultRow<unknown>[] } {
  const items = rows.map((row) => convertRow(row, performAction));
  if (placeholder) {
    items.unshift({ ...convertPlaceholder(placeholder), type: 'default', onPress() {} });
  }
  return { type: 'default', items: limitRows(items) };
}

function createMessage(
  { icon, title, detail, buttons }: Extract<CarTemplate, { kind: 'message' }>,
  headerActions: HeaderActionsAndroid<unknown>,
  performAction: PerformAction,
): MessageTemplate {
  const [first, second] = buttons.map(({ label, action }): TextButton => ({
    type: 'text',
    title: label,
    onPress: () => performAction(action),
  }));
  const cancel: TextButton = {
    type: 'text',
    title: strings.common.cancel,
    style: 'cancel',
    onPress: () => performAction({ type: 'goBack' }),
  };
  return new MessageTemplate({
    title: { text: title },
    // A CarPlay alert has one text and no header.
    message: { text: Platform.OS === 'ios' ? `${title}\n${detail}` : detail },
    image: createGlyph(icon),
    headerActions,
    actions: second
      ? { android: [first, second], ios: [first, second, cancel] }
      : { android: [first], ios: [first, cancel] },
  });
}

export function createTemplate(
  description: CarTemplate,
  { performAction, onDidAppear }: TemplateCallbacks,
): NativeTemplate {
  const backButton = { type: 'back', onPress: () => performAction({ type: 'goBack' }) } as const;
  const android = { startHeaderAction: backButton };
  const config = {
    title: { text: description.title },
    headerActions: { android, ios: { backButton } },
    onDidAppear,
  };
  switch (description.kind) {
    case 'list':
      // `mapConfig` keeps the map, with the pins of results, beside the list on Android.
      return new ListTemplate({
        ...config,
        sections: convertList(description, performAction),
        mapConfig: {},
      });
    case 'grid':
      return new GridTemplate({
        ...config,
        buttons: description.buttons.map(({ label, icon, action }) => ({
          title: { text: label },
          image: createGlyph(icon),
          onPress: () => performAction(action),
        })),
      });
    case 'search':
      return new SearchTemplate({
        ...config,
        // CarPlay closes the search, and the list that it opens on submit, by itself.
        headerActions: { android },
        searchHint: strings.plan.searchLabel,
        results: convertSearchResults(description, performAction),
        onSearchTextChanged: (text) => performAction({ type: 'changeSearchText', text }),
        onSearchTextSubmitted: (text) => performAction({ type: 'submitSearchText', text }),
      });
    case 'message':
      return createMessage(description, android, performAction);
  }
}
