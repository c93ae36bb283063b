import { create } from 'zustand';
import { accountStorage } from '@/lib/accountStorage';
import { queryClient } from '@/lib/queryClient';
import { discardSharedFiles } from '@/lib/shareJson';
import { forgetToken, readToken, saveToken } from '@/lib/tokenStorage';
import { discardAllDrafts } from './drafts';

const BLANK = {
	token: null,
	pushToken: null,
	paywallDue: false,
	returning: false,
	expired: false,
	typedEmail: '',
};

/** `status` is 'loading' until the stored token has been read, then 'signedIn' or 'signedOut'. */
export const useSession = create(() => ({ ...BLANK, status: 'loading' }));

export async function restoreSession() {
	// A keychain entry restored from another phone's backup cannot be decrypted: sign in again.
	const token = await readToken().catch(() => null);
	useSession.setState({ ...BLANK, token, status: token ? 'signedIn' : 'signedOut' });
}

export async function beginSession(token) {
	await saveToken(token);
	useSession.setState({ ...BLANK, token, status: 'signedIn' });
}

export async function endSession({ expired = false } = {}) {
	useSession.setState({ ...BLANK, status: 'signedOut', returning: true, expired });
	queryClient.clear();
	discardAllDrafts();
	await Promise.all([forgetToken(), accountStorage.clear()]);
	discardSharedFiles();
}
