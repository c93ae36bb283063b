import { useMutation } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { finishGoogleSignIn, startGoogleSignIn } from '@/api/auth';
import { askGoogle, returnAddress } from '@/lib/googleWindow';
import { beginSession } from '@/stores/session';

/** Only the secret's hash travels in a URL, so an ID token is useless to whoever intercepts it. */
async function signInWithGoogle({ marketingOptIn }) {
	const nonceSecret = randomUUID();
	const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonceSecret);
	const answer = await askGoogle(await startGoogleSignIn({ nonce, returnTo: returnAddress() }));
	const { token } = await finishGoogleSignIn({
		idToken: answer.id_token,
		nonceSecret,
		marketingOptIn,
	});
	await beginSession(token);
}

export const useGoogleSignIn = () => useMutation({ mutationFn: signInWithGoogle });
