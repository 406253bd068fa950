import { useInfiniteQuery } from '@tanstack/react-query';

function joinPages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/** Queries a paginated list. Its `data` is the first page, with the `items` of every loaded page. */
export function usePagedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
    ...options,
  });
}
