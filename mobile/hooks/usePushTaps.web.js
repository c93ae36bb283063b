// Expo's push service does not reach browsers.
export function usePushTaps() {}
