import { View } from 'react-native';
import { useOnline } from '@/stores/connection';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
	if (useOnline()) return null;
	return (
		<View
			role="alert"
			className="flex-row items-center justify-center gap-2 bg-warning-soft px-4 py-2"
		>
			<Icon name="cloud-offline-outline" tone="warning" size={16} />
			<Text className="text-sm font-semibold text-warning">Sin conexión</Text>
		</View>
	);
}
