import { FailureNotice } from './Notice';
import { Spinner } from './Spinner';

/** Under a list's last row: the next page on its way, or why a read failed. */
export function ListEnd({ query }) {
	if (query.isFetchingNextPage) return <Spinner />;
	// Being offline already has its banner.
	if (!query.data || query.error?.code === 'offline') return null;
	const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
	return <FailureNotice error={query.error} onRetry={retry} />;
}
