import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { ONBOARDING_STEPS } from '@/constants/onboarding';
import { useSignOut } from '@/hooks/useSignOut';
import { classes } from '@/lib/classes';
import { Heading } from '../ui/Heading';
import { IconButton } from '../ui/IconButton';
import { OverflowMenu } from '../ui/OverflowMenu';
import { Screen } from '../ui/Screen';

function Progress({ number }) {
	return (
		<View aria-hidden className="-mt-3 flex-row gap-1.5">
			{Array.from({ length: ONBOARDING_STEPS }, (_, index) => (
				<View
					key={index}
					className={classes('h-1 flex-1 rounded-full', index < number ? 'bg-accent' : 'bg-raised')}
				/>
			))}
		</View>
	);
}

/** The steps share one route, so Android's back button is told what is behind each. */
function useAndroidBack(onBack) {
	useFocusEffect(
		useCallback(() => {
			if (Platform.OS !== 'android' || !onBack) return undefined;
			const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
				onBack();
				return true;
			});
			return () => subscription.remove();
		}, [onBack]),
	);
}

export function StepFrame({ number, title, lead, onBack, footer, children }) {
	const signOut = useSignOut();
	useAndroidBack(onBack);
	const accountActions = [
		{ title: 'Cerrar sesión', icon: 'log-out-outline', onPress: () => signOut.mutate() },
		{
			title: 'Eliminar cuenta',
			icon: 'trash-outline',
			danger: true,
			onPress: () => router.push('/delete-account'),
		},
	];
	return (
		<Screen
			title={`Paso ${number} de ${ONBOARDING_STEPS}`}
			left={onBack && <IconButton icon="chevron-back" label="Atrás" onPress={onBack} />}
			right={<OverflowMenu label="Tu cuenta" actions={accountActions} />}
			footer={footer}
		>
			<Progress number={number} />
			<Heading title={title} lead={lead} />
			{children}
		</Screen>
	);
}
