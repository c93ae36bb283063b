import { router } from 'expo-router';

/** A screen opened from a link or a push has nothing behind it, and goes to `fallback`. */
export const goBack = (fallback) => (router.canGoBack() ? router.back() : router.replace(fallback));
