import { useState } from 'react';
import { FlatList, RefreshControl } from 'react-native';
import { palette } from '@/constants/palette';
import { FailureNotice } from './Notice';
import { QueryState } from './QueryState';
import { Spinner } from './Spinner';

export const loadMore = (query) =>
	query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage();

export function ListEnd({ query }) {
	if (query.isFetchingNextPage) return <Spinner />;
	// Being offline already has its banner.
	if (!query.data || query.error?.code === 'offline') return null;
	const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
	return <FailureNotice error={query.error} onRetry={retry} />;
}

/** The virtualised list of a `usePagedQuery`, with its skeleton, failure, empty state and refresh. */
export function PagedList({
	query,
	items = query.items,
	onRefresh = query.refetch,
	empty,
	...props
}) {
	const [refreshing, setRefreshing] = useState(false);

	async function refresh() {
		setRefreshing(true);
		await onRefresh();
		setRefreshing(false);
	}

	return (
		<FlatList
			data={items}
			keyExtractor={(item) => item.id}
			contentContainerClassName="grow gap-3 p-4"
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			onEndReached={() => loadMore(query)}
			ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
			ListFooterComponent={<ListEnd query={query} />}
			refreshControl={
				<RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={palette.muted} />
			}
			{...props}
		/>
	);
}
