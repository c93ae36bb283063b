import { Pressable } from 'react-native';
import { openPage } from '@/lib/openPage';
import { Text } from './Text';

export function PageLink({ label, url }) {
	return (
		<Pressable
			role="link"
			onPress={() => openPage(url)}
			className="min-h-11 justify-center self-start active:opacity-60"
		>
			<Text className="text-sm text-accent">{label}</Text>
		</Pressable>
	);
}
