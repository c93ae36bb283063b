import '../global.css';
import { StatusBar } from 'expo-status-bar';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Gate } from '@/components/shell/Gate';
import { Providers } from '@/components/shell/Providers';
import { Toasts } from '@/components/ui/Toasts';
import { useConnectionWatch } from '@/hooks/useConnectionWatch';

// When this page is Google's popup coming back, it hands the answer to the window that opened it.
maybeCompleteAuthSession();

export default function RootLayout() {
	useConnectionWatch();
	return (
		<Providers>
			<StatusBar style="light" />
			<Gate />
			<Toasts />
		</Providers>
	);
}
