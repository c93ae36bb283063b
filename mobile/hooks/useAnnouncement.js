import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` aloud when it appears. The alert role does that only in a browser. */
export function useAnnouncement(message) {
	useEffect(() => {
		if (message) AccessibilityInfo.announceForAccessibility(message);
	}, [message]);
}
