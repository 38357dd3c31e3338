import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import type { LatLon } from '../types/geo';
import type { Place } from '../types/place';
import type { SearchQuery, SearchResult } from '../types/search';
import { getQueryLabel } from '../utils/getQueryLabel';
import { RATE_LIMIT_BACKOFF_MS } from '../utils/providerRequest';

const TYPING_DELAY_MS = 200;

export interface SearchRequest {
  query: SearchQuery;
  /** Null when neither the position nor a map center is known. */
  center: LatLon | null;
  delayMs: number;
}

export interface PlaceSearchModel {
  isOpen: boolean;
  /** The text in the search field. */
  text: string;
  /** Null while the recent searches show. */
  request: SearchRequest | null;
  /** Null while `request` is running. */
  result: SearchResult | null;
  openSearch(): void;
  closeSearch(): void;
  changeText(text: string): void;
  /** Searches at once and remembers the search. */
  submitQuery(query: SearchQuery): void;
  /** Runs the current search again, around the current center. */
  repeatSearch(): void;
  choosePlace(place: Place): void;
}

export function usePlaceSearch(getCenter: () => LatLon | null): PlaceSearchModel {
  const { clock, routePreview, search } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const [request, setRequest] = useState<SearchRequest | null>(null);
  const [response, setResponse] = useState<{ request: SearchRequest; result: SearchResult }>();

  useEffect(() => {
    if (!request?.center) return;
    const { query, center, delayMs } = request;
    let isStale = false;
    const cancelDelay = clock.startTimer(async () => {
      const result = await search.runSearch(query, center);
      if (!isStale) setResponse({ request, result });
    }, delayMs);
    return () => {
      isStale = true;
      cancelDelay();
    };
  }, [clock, request, search]);

  const result = response?.request === request ? response.result : null;
  const isRateLimited = result?.status === 'failed' && result.cause === 'rateLimited';
  useEffect(() => {
    if (!isRateLimited) return;
    return clock.startTimer(
      () => setRequest((current) => current && { ...current }),
      RATE_LIMIT_BACKOFF_MS,
    );
  }, [clock, isRateLimited]);

  function changeText(newText: string): void {
    const query = { kind: 'text', query: newText.trim() } as const;
    setText(newText);
    setRequest(query.query ? { query, center: getCenter(), delayMs: TYPING_DELAY_MS } : null);
  }

  return {
    isOpen,
    text,
    request,
    result,
    changeText,
    openSearch: () => setIsOpen(true),
    closeSearch() {
      setIsOpen(false);
      changeText('');
    },
    submitQuery(query) {
      setIsOpen(true);
      setText(getQueryLabel(query));
      setRequest({ query, center: getCenter(), delayMs: 0 });
      search.addRecentSearch(query);
    },
    repeatSearch: () => setRequest(request && { ...request, center: getCenter(), delayMs: 0 }),
    choosePlace(place) {
      if (request) search.addRecentSearch(request.query);
      Keyboard.dismiss();
      routePreview.openPreview(place);
    },
  };
}
