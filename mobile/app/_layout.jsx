import '../global.css';
import { StatusBar } from 'expo-status-bar';
import { Gate } from '@/components/shell/Gate';
import { Providers } from '@/components/shell/Providers';
import { Toasts } from '@/components/ui/Toasts';
import { useConnectionWatch } from '@/hooks/useConnectionWatch';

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
