import { View } from 'react-native';
import { PRIVACY_URL, TERMS_URL } from '@/lib/openPage';
import { PageLink } from './ui/PageLink';

export function LegalLinks() {
	return (
		<View className="flex-row flex-wrap justify-center gap-x-6">
			<PageLink label="Términos" url={TERMS_URL} />
			<PageLink label="Aviso de privacidad" url={PRIVACY_URL} />
		</View>
	);
}
