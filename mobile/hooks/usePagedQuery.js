import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/** An infinite query over the API's `{items, next}` pages, with every loaded row in `items`. */
export function usePagedQuery({ fetchPage, ...options }) {
	const query = useInfiniteQuery({
		queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
		initialPageParam: null,
		getNextPageParam: (page) => page.next,
		...options,
	});
	const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
	const loadMore = () =>
		query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage();
	return { ...query, items, loadMore };
}
