import { Pressable, View } from 'react-native';
import { openPage, PRIVACY_URL, TERMS_URL } from '@/lib/openPage';
import { Text } from './ui/Text';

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

export function LegalLinks() {
	return (
		<View className="flex-row flex-wrap justify-center gap-x-6">
			<PageLink label="Términos" url={TERMS_URL} />
			<PageLink label="Aviso de privacidad" url={PRIVACY_URL} />
		</View>
	);
}
