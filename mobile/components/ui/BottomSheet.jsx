import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from './Header';
import { IconButton } from './IconButton';

/** A short panel over the dimmed screen, for picking something. */
export function BottomSheet({ open, title, onClose, onDismiss, children }) {
	const { bottom } = useSafeAreaInsets();
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			visible={open}
			animationType="fade"
			aria-label={title}
			onRequestClose={onClose}
			onDismiss={onDismiss}
		>
			<View className="flex-1 items-center justify-end bg-scrim">
				<View
					aria-hidden
					className="absolute inset-0"
					onStartShouldSetResponder={() => true}
					onResponderRelease={onClose}
				/>
				<View
					className="max-h-[75%] w-full max-w-xl rounded-t-2xl bg-card"
					style={{ paddingBottom: bottom + 8 }}
				>
					<Header
						title={title}
						left={<IconButton icon="close" label="Cerrar" tone="muted" onPress={onClose} />}
					/>
					{children}
				</View>
			</View>
		</Modal>
	);
}
