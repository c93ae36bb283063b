import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { ThemeProvider } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { NAVIGATION_THEME } from '@/constants/navigation';
import { queryClient } from '@/lib/queryClient';
import { offlineCache } from '@/sync/offlineCache';

export function Providers({ children }) {
	return (
		<GestureHandlerRootView style={{ flex: 1 }}>
			<KeyboardProvider>
				<PersistQueryClientProvider client={queryClient} persistOptions={offlineCache}>
					<ThemeProvider value={NAVIGATION_THEME}>{children}</ThemeProvider>
				</PersistQueryClientProvider>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}
