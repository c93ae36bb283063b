import { fetchConversations } from '@/api/conversations';
import { KEPT_FOR_MS } from '@/sync/offlineCache';
import { usePagedQuery } from './usePagedQuery';

/** `filter` is 'all' or 'attention'. */
export const useInbox = (filter = 'all') =>
	usePagedQuery({
		queryKey: ['inbox', filter],
		fetchPage: (cursor) => fetchConversations({ cursor, ...(filter !== 'all' && { filter }) }),
		gcTime: KEPT_FOR_MS,
	});

export const useAttentionCount = () => useInbox().data?.pages[0].attentionCount ?? 0;
