import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

const SWIPE_POINTS = 24;

/** Calls `onSwipe` with 1 for a swipe to the left over its children, and with -1 to the right. */
export function SideSwipe({ onSwipe, children }) {
	const swipe = Gesture.Pan()
		.runOnJS(true)
		.activeOffsetX([-SWIPE_POINTS, SWIPE_POINTS])
		.onEnd(({ translationX }, completed) => completed && onSwipe(-Math.sign(translationX)));
	// On Android a Modal is outside the app's gesture root, so this has one of its own.
	return (
		<GestureHandlerRootView style={{ flexGrow: 0 }}>
			<GestureDetector gesture={swipe} touchAction="pan-y">
				<View collapsable={false}>{children}</View>
			</GestureDetector>
		</GestureHandlerRootView>
	);
}
