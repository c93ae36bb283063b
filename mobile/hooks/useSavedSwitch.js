import { useMutation } from '@tanstack/react-query';
import { reloadMe, saveMe, useMe } from './useMe';

/**
 * A boolean of the professional that saves as soon as it is flipped. The last tap shows at once, taps
 * reach the server in order, and a failure falls back to the server's value.
 */
export function useSavedSwitch(name, context) {
	const saved = useMe()[name];
	const {
		mutate,
		variables: wanted,
		isPending,
		error,
	} = useMutation({
		scope: { id: name },
		mutationFn: (value) => saveMe({ [name]: value, ...context }),
		// A call that timed out may have been saved all the same.
		onError: () => void reloadMe(),
	});
	return {
		value: isPending ? wanted : saved,
		saving: isPending,
		error: wanted === saved ? null : error,
		change: (value) => mutate(value),
		retry: () => mutate(wanted),
	};
}
