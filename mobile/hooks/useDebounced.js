import { useEffect, useState } from 'react';

const PAUSE_MS = 300;

/** `value` once it has stopped changing, so that a drag or a burst of typing makes one request. */
export function useDebounced(value) {
	const [settled, setSettled] = useState(value);
	useEffect(() => {
		const timer = setTimeout(() => setSettled(value), PAUSE_MS);
		return () => clearTimeout(timer);
	}, [value]);
	return settled;
}
