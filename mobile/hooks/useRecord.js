import { useQuery, useQueryClient } from '@tanstack/react-query';

const rowsOf = (data = []) => data.pages?.flatMap((page) => page.items) ?? data;

/**
 * One record's query. Until it answers, and while offline, `data` is the record's row in the lists
 * under `listKey`, if there is one. A record that the server no longer has is not shown.
 */
export function useRecord({ queryKey, fetchRecord, listKey }) {
	const [, id] = queryKey;
	const client = useQueryClient();
	const query = useQuery({ queryKey, queryFn: () => fetchRecord(id) });
	const listed = () =>
		listKey &&
		client
			.getQueriesData({ queryKey: listKey })
			.flatMap(([, data]) => rowsOf(data))
			.find((row) => row.id === id);
	return { ...query, data: query.error?.status === 404 ? undefined : (query.data ?? listed()) };
}
