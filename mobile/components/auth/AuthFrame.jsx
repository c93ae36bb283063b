import { router } from 'expo-router';
import { View } from 'react-native';
import { useSession } from '@/stores/session';
import { LegalLinks } from '../LegalLinks';
import { Logo } from '../Logo';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Heading } from '../ui/Heading';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

/** The centred card of both doors. `other` leads to the other one, taking the typed address along. */
export function AuthFrame({ title, lead, form, other, children }) {
	function goToOther() {
		useSession.setState({ typedEmail: form.getValues('email') });
		router.replace(other.href);
	}

	return (
		<Screen className="justify-center gap-3">
			<Logo size={56} />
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
