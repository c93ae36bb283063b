// In Chromium NetInfo listens to navigator.connection, which misses some returns to the network.
const EVENTS = ['online', 'offline'];

export function watchNetwork(listener) {
	const report = () => listener(navigator.onLine);
	EVENTS.forEach((name) => window.addEventListener(name, report));
	return () => EVENTS.forEach((name) => window.removeEventListener(name, report));
}
