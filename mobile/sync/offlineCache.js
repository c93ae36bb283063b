import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { millisecondsInWeek } from 'date-fns/constants';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { ONBOARDING_STEPS } from '@/constants/onboarding';
import { accountStorage } from '@/lib/accountStorage';
import { readToken } from '@/lib/tokenStorage';
import { useSession } from '@/stores/session';

const whole = (data) => data;

const firstPageWithoutText = ({ pages: [page] }) => ({
	pageParams: [null],
	pages: [{ ...page, items: page.items.map((row) => ({ ...row, lastMessage: null })) }],
});

/** By query key, all that is written to the phone. Message text must never be among it. */
const KEPT = { me: whole, agenda: whole, busy: whole, inbox: firstPageWithoutText };

/** A kept query's `gcTime`: one that left memory would leave the stored copy too. */
export const KEPT_FOR_MS = millisecondsInWeek;

// A failed refetch leaves its query in error, though its data is just what is needed offline.
const asStored = ({ state, ...query }) => ({
	...query,
	state: {
		...state,
		data: KEPT[query.queryKey[0]](state.data),
		status: 'success',
		error: null,
		fetchFailureReason: null,
		isInvalidated: true,
	},
});

// A stored copy would resume Onboarding at a step that the server has since left behind.
const midOnboarding = (data) => data?.onboardingStep < ONBOARDING_STEPS;

const ownerOf = (token) => digestStringAsync(CryptoDigestAlgorithm.SHA256, token);

/** Holds the cache for one session only. Ending a session clears `accountStorage`. */
const sessionBoundStorage = {
	async getItem(name) {
		const [stored, token] = await Promise.all([accountStorage.read(name), readToken()]);
		if (stored && token && stored.owner === (await ownerOf(token))) return stored.cache;
		await accountStorage.remove(name);
		return null;
	},
	async setItem(name, cache) {
		const { token } = useSession.getState();
		if (!token) return;
		const owner = await ownerOf(token);
		if (token === useSession.getState().token) await accountStorage.write(name, { owner, cache });
	},
	removeItem: accountStorage.remove,
};

export const offlineCache = {
	// Change this whenever the shape of a kept query changes.
	buster: '1',
	maxAge: KEPT_FOR_MS,
	persister: createAsyncStoragePersister({
		key: 'offline-cache',
		storage: sessionBoundStorage,
		serialize: (cache) => ({
			...cache,
			clientState: { mutations: [], queries: cache.clientState.queries.map(asStored) },
		}),
		deserialize: whole,
	}),
	dehydrateOptions: {
		shouldDehydrateQuery: ({ queryKey, state }) =>
			queryKey[0] in KEPT &&
			!midOnboarding(state.data) &&
			Date.now() - state.dataUpdatedAt < KEPT_FOR_MS,
	},
	hydrateOptions: { defaultOptions: { queries: { gcTime: KEPT_FOR_MS } } },
};
