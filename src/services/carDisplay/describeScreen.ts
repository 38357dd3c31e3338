import { strings } from '../../i18n';
import type { CarButton, CarListContent, CarRow, CarTemplate } from '../../types/carDisplay';
import { PLACE_CATEGORIES } from '../../types/place';
import type { RouteSummary } from '../../types/route';
import type { Services } from '../../types/services';
import { joinQuantity } from '../../utils/formatter';
import { getQueryLabel } from '../../utils/getQueryLabel';
import { getPlaceIcon } from '../../utils/placeIcons';
import { type CarScreen, getCarFormatter } from './carSession';
import { describeRefusal } from './describeRefusal';
import { describeRecents, describeSearch } from './describeSearch';
import { createRowContent } from './listContent';

const text = strings.car;

const MENU_ROWS: CarRow[] = [
  { label: text.search, detail: text.searchDetail, icon: 'search', action: { type: 'openSearch' } },
  {
    label: text.nearby,
    detail: text.nearbyDetail,
    icon: 'compass',
    action: { type: 'openMenu', name: 'categories' },
  },
  {
    label: strings.plan.recents.title,
    detail: null,
    icon: 'time',
    action: { type: 'openMenu', name: 'recents' },
  },
  {
    label: text.importedRoutes,
    detail: null,
    icon: 'trail-sign',
    action: { type: 'openMenu', name: 'routes' },
  },
];

const CATEGORY_BUTTONS = PLACE_CATEGORIES.map((category): CarButton => ({
  label: strings.common.categories[category],
  icon: getPlaceIcon(category),
  action: { type: 'showResults', query: { kind: 'category', query: category } },
}));

export const RETRY_STARTUP_BUTTON: CarButton = {
  label: strings.common.retry,
  icon: 'refresh',
  action: { type: 'retryStartup' },
};

function formatDistance(services: Services, distanceM: number): string {
  return joinQuantity(getCarFormatter(services).formatDistance(distanceM));
}

function describeMenu({ guidance }: Services): CarListContent {
  const { resumeOffer } = guidance.store.getState();
  if (!resumeOffer) return createRowContent(MENU_ROWS, null);
  const resumeRow: CarRow = {
    label: text.resumeDrive,
    detail: strings.plan.resume.detail(resumeOffer.name),
    icon: 'play',
    action: { type: 'resumeDrive' },
  };
  return createRowContent([resumeRow, ...MENU_ROWS], null);
}

function describeRoutes(services: Services): CarListContent {
  const rows = services.routes.store.getState().routes.map((route): CarRow => ({
    label: route.name,
    detail: formatDistance(services, route.distanceM),
    icon: 'trail-sign',
    action: { type: 'chooseRoute', routeId: route.id },
  }));
  return createRowContent(rows, { icon: 'trail-sign', ...text.noRoutes });
}

function describeRouteStart(services: Services, route: RouteSummary): CarTemplate {
  const action = { type: 'followRoute', routeId: route.id } as const;
  return {
    kind: 'message',
    id: `route ${route.id}`,
    icon: 'trail-sign',
    title: route.name,
    detail: text.followDetail(formatDistance(services, route.distanceM)),
    buttons: [
      { label: strings.drive.start, icon: 'videocam', action: { ...action, shouldRecord: true } },
      {
        label: strings.drive.navigateOnly,
        icon: 'navigate',
        action: { ...action, shouldRecord: false },
      },
    ],
  };
}

function describeJoinQuestion(
  services: Services,
  { routeId, shouldRecord, choice }: Extract<CarScreen, { kind: 'join' }>,
): CarTemplate {
  const labels = strings.routes.join;
  const action = { type: 'followRoute', routeId, shouldRecord } as const;
  const nearestDistance = formatDistance(services, choice.nearestDistanceM);
  return {
    kind: 'message',
    id: `join ${routeId}`,
    icon: 'navigate',
    title: labels.title(nearestDistance),
    detail: labels.detail,
    buttons: [
      {
        label: labels.start(formatDistance(services, choice.startDistanceM)),
        icon: 'flag',
        action: { ...action, joinAt: 'start' },
      },
      {
        label: labels.nearest(nearestDistance),
        icon: 'navigate',
        action: { ...action, joinAt: 'nearest' },
      },
    ],
  };
}

/** Null when the screen's route was deleted on the phone. */
export function describeScreen(services: Services, screen: CarScreen): CarTemplate | null {
  const id = screen.kind;
  switch (screen.kind) {
    case 'menu':
      return { kind: 'list', id, title: strings.plan.whereTo, ...describeMenu(services) };
    case 'categories':
      return { kind: 'grid', id, title: text.nearby, buttons: CATEGORY_BUTTONS };
    case 'recents': {
      const { title, emptyTitle } = strings.plan.recents;
      const emptyMessage = {
        icon: 'time',
        title: emptyTitle,
        detail: text.noRecentsDetail,
      } as const;
      return { kind: 'list', id, title, ...describeRecents(services, emptyMessage) };
    }
    case 'routes':
      return { kind: 'list', id, title: text.importedRoutes, ...describeRoutes(services) };
    case 'search':
      return { kind: 'search', id, title: text.search, ...describeSearch(services, screen) };
    case 'results': {
      const title = getQueryLabel(screen.query);
      return { kind: 'list', id: `${id} ${title}`, title, ...describeSearch(services, screen) };
    }
    case 'route': {
      const route = services.routes.store.getState().routes.find(({ id }) => id === screen.routeId);
      return route ? describeRouteStart(services, route) : null;
    }
    case 'join':
      return describeJoinQuestion(services, screen);
    case 'refusal':
      return describeRefusal(services, screen);
    case 'startupFailure':
      return {
        kind: 'message',
        id: screen.status,
        icon: 'alert-circle',
        title: strings.app[screen.status].title,
        detail: text.startupFailureDetails[screen.status],
        buttons: [RETRY_STARTUP_BUTTON],
      };
  }
}
