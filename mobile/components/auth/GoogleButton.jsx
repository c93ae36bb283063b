import { Platform, View } from 'react-native';
import { useGoogleSignIn } from '@/hooks/useGoogleSignIn';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/Notice';

/** `marketingOptIn` counts only if this creates the account. */
export function GoogleButton({ marketingOptIn = false }) {
	const { mutate, isPending, error } = useGoogleSignIn();
	// Apple's guideline 4.8 allows Google sign-in only beside Sign in with Apple.
	if (Platform.OS === 'ios') return null;
	return (
		<View className="gap-3">
			<FailureNotice title="No se pudo continuar con Google" error={error} />
			<Button
				label="Continuar con Google"
				icon="logo-google"
				variant="secondary"
				writes
				loading={isPending}
				onPress={() => mutate({ marketingOptIn })}
			/>
		</View>
	);
}
