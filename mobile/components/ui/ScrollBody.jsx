import { Platform, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { classes } from '@/lib/classes';

// Room for the field's error and for a footer riding on the keyboard.
const KEYBOARD_CLEARANCE = 120;

/** Padded content that scrolls, and keeps the focused field above the keyboard. */
export function ScrollBody({ className, children }) {
	return (
		<KeyboardAwareScrollView
			style={{ flex: 1 }}
			contentContainerStyle={{ flexGrow: 1 }}
			// In a browser, a page with no control in it must still scroll from the keyboard.
			tabIndex={Platform.select({ web: 0 })}
			bottomOffset={KEYBOARD_CLEARANCE}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
		>
			<View className={classes('grow gap-4 p-4', className)}>{children}</View>
		</KeyboardAwareScrollView>
	);
}
