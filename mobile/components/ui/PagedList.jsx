import { useState } from 'react';
import { FlatList, RefreshControl } from 'react-native';
import { palette } from '@/constants/palette';
import { ListEnd } from './ListEnd';
import { QueryState } from './QueryState';

/** The virtualised list of a query's `items`, with its skeleton, failure, empty state and refresh. */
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
			onEndReached={query.loadMore}
			ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
			ListFooterComponent={<ListEnd query={query} />}
			refreshControl={
				<RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={palette.muted} />
			}
			{...props}
		/>
	);
}
