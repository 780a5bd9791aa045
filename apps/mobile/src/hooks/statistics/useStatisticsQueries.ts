import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';

import {
  findSessionDetail,
  listSessions,
  SESSION_PAGE_SIZE,
} from '../../services/statistics/practice-history';
import { getStatistics } from '../../services/statistics/statistics';
import { LIBRARY_QUERY_KEY, useLibrary, useLibraryQuery } from '../useLibrary';

export function useStatistics() {
  return useLibraryQuery(['statistics'], getStatistics);
}

export function useSessionPages() {
  const library = useLibrary();
  return useInfiniteQuery({
    queryKey: [LIBRARY_QUERY_KEY, 'sessionPages'],
    queryFn: ({ pageParam: offset }) => listSessions(library, offset),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length === SESSION_PAGE_SIZE ? offset + SESSION_PAGE_SIZE : null,
    select: ({ pages }) => pages.flat(),
    enabled: useIsFocused(),
  });
}

/** The data is null when a restored backup has replaced the session. */
export function useSessionDetail(sessionId: string) {
  return useLibraryQuery(['sessionDetail', sessionId], (library) =>
    findSessionDetail(library, sessionId),
  );
}
