import { useRef } from 'react';
import { Platform } from 'react-native';

/**
 * While a Modal is leaving, iOS will neither present another nor dismiss the one under it. Hide the
 * Modal, give it `onDismiss`, and pass what comes next to `afterDismissal`.
 */
export function useAfterDismissal() {
	const waiting = useRef(null);
	return {
		afterDismissal(action) {
			if (Platform.OS === 'ios') waiting.current = action;
			else action();
		},
		onDismiss() {
			waiting.current?.();
			waiting.current = null;
		},
	};
}
