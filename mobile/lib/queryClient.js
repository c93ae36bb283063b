import { QueryClient } from '@tanstack/react-query';

// By default an offline call would wait in silence. Here it fails, and the screen offers Retry.
export const queryClient = new QueryClient({
	defaultOptions: {
		queries: {
			networkMode: 'always',
			refetchOnReconnect: 'always',
			retry: false,
			staleTime: 10_000,
		},
		mutations: { networkMode: 'always' },
	},
});
