import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import type { LibraryService } from '../types/library';

/** Runs `query`, which must be memoized, again whenever the library changes. */
export function useLibraryQuery<Result>(query: (library: LibraryService) => Result): Result {
  const { library } = useServices();
  const revision = useStore(library.store, (state) => state.revision);
  return useMemo(() => ({ revision, result: query(library) }), [library, query, revision]).result;
}
