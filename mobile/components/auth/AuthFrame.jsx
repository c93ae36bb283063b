import { router } from 'expo-router';
import { Image, View } from 'react-native';
import { useSession } from '@/stores/session';
import { LegalLinks } from '../LegalLinks';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Heading } from '../ui/Heading';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

const LOGO = { width: 56, height: 56, borderRadius: 13, alignSelf: 'center' };

/** The card of Sign up and Sign in. `other` leads to the other one, with the typed address. */
export function AuthFrame({ title, lead, form, other, children }) {
	function goToOther() {
		useSession.setState({ typedEmail: form.getValues('email') });
		router.replace(other.href);
	}

	return (
		<Screen className="justify-center gap-3">
			<Image aria-hidden source={require('@/assets/logo.png')} style={LOGO} />
			<Heading title={title} lead={lead} centered />
			<Card className="mt-1">{children}</Card>
			<View>
				<View className="flex-row flex-wrap items-center justify-center">
					<Text className="text-muted">{other.question}</Text>
					<Button label={other.label} variant="plain" onPress={goToOther} />
				</View>
				<Text variant="caption" className="text-center">
					Usamos tus datos para operar tu cuenta y tu agenda. Al continuar aceptas los términos y el
					aviso de privacidad.
				</Text>
				<LegalLinks />
			</View>
		</Screen>
	);
}
