import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** The light tick with which iOS marks a change of selection. */
export function tapFeedback() {
	if (Platform.OS === 'ios') Haptics.selectionAsync();
}
