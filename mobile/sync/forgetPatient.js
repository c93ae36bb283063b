import { queryClient } from '@/lib/queryClient';
import { discardSharedFiles } from '@/lib/shareJson';
import { discardDraft } from '@/stores/drafts';
import { refresh } from './refresh';

/** Takes an erased patient out of all that this phone holds, without waiting for the network. */
export function forgetPatient({ patientId, conversationId }) {
	const isTheirs = (row) => row?.patientId === patientId || row?.id === patientId;
	const others = (rows) => rows?.filter((row) => !isTheirs(row));
	const otherPages = (data) =>
		data && { ...data, pages: data.pages.map((page) => ({ ...page, items: others(page.items) })) };

	queryClient.setQueriesData({ queryKey: ['agenda'] }, others);
	queryClient.setQueriesData({ queryKey: ['inbox'] }, otherPages);
	queryClient.setQueriesData({ queryKey: ['patients'] }, otherPages);
	queryClient.resetQueries({
		predicate: ({ queryKey: [, id], state }) =>
			id === patientId || id === conversationId || isTheirs(state.data),
	});
	discardDraft(conversationId);
	discardSharedFiles();
	refresh(['agenda'], ['inbox'], ['patients'], ['slots']);
}
