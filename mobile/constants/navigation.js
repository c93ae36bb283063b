import { DarkTheme } from 'expo-router';
import { palette } from './palette';

export const NAVIGATION_THEME = {
	...DarkTheme,
	colors: {
		primary: palette.accent,
		background: palette.background,
		card: palette.background,
		text: palette.foreground,
		border: palette.raised,
		notification: palette.destructive,
	},
};

/** Each screen draws its own header, with the offline banner under it. */
export const NO_HEADER = { headerShown: false };
