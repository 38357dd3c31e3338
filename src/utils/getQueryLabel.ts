import { strings } from '../i18n';
import type { SearchQuery } from '../types/search';

export function getQueryLabel({ kind, query }: SearchQuery): string {
  return kind === 'category' ? strings.common.categories[query] : query;
}
