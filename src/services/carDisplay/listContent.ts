import { strings } from '../../i18n';
import type { CarAction, CarListContent, CarMessage, CarRow } from '../../types/carDisplay';
import { MAX_CAR_ROW_COUNT } from '../../types/carDisplay';

export const WAITING_FOR_LOCATION: CarMessage = {
  icon: 'locate',
  title: strings.plan.locating,
  detail: strings.car.waitingForLocationDetail,
};

export const OUTSIDE_REGIONS: CarMessage = {
  icon: 'map',
  title: strings.plan.outsideRegions.title,
  detail: strings.car.outsideRegionsDetail,
};

export function createRowContent(rows: CarRow[], emptyMessage: CarMessage | null): CarListContent {
  return {
    isLoading: false,
    placeholder: rows.length === 0 ? emptyMessage : null,
    rows: rows.slice(0, MAX_CAR_ROW_COUNT),
  };
}

export function createLoadingContent(title: string): CarListContent {
  return { isLoading: true, placeholder: { icon: 'hourglass', title, detail: '' }, rows: [] };
}

export function createMessageContent(message: CarMessage, retryAction?: CarAction): CarListContent {
  const rows: CarRow[] = retryAction
    ? [{ label: strings.common.retry, detail: null, icon: 'refresh', action: retryAction }]
    : [];
  return { isLoading: false, placeholder: message, rows };
}
