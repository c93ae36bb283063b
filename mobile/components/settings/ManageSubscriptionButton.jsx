import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { notifyFailure } from '@/lib/notify';
import { Button } from '../ui/Button';

const STORE_PAGE = Platform.select({
	ios: 'https://apps.apple.com/account/subscriptions',
	default: 'https://play.google.com/store/account/subscriptions',
});

const openStore = () =>
	Linking.openURL(STORE_PAGE).catch(() => notifyFailure('No se pudo abrir la tienda.'));

export function ManageSubscriptionButton() {
	return (
		<Button
			label="Gestionar suscripción"
			icon="open-outline"
			variant="secondary"
			onPress={openStore}
		/>
	);
}
