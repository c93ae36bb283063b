import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

// Unsent replies by conversation. They outlast the screen, in memory only.
const useDrafts = create(() => ({}));

export const discardAllDrafts = () => useDrafts.setState({}, true);

/** The `clientId` stays with its text, so that sending it again after a timeout delivers it once. */
export const saveDraft = (conversationId, text) =>
	useDrafts.setState({ [conversationId]: { text, clientId: randomUUID() } });

export const discardDraft = (conversationId) => useDrafts.setState({ [conversationId]: undefined });

/** Leaves whatever was typed while the reply was on its way. */
export function removeFromDraft(conversationId, sentText) {
	const text = useDrafts.getState()[conversationId]?.text;
	if (text?.startsWith(sentText)) saveDraft(conversationId, text.slice(sentText.length));
}

export const useDraft = (conversationId) => useDrafts((drafts) => drafts[conversationId]);
