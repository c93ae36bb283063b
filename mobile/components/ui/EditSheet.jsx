import { useState } from 'react';
import { Modal, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAfterDismissal } from '@/hooks/useAfterDismissal';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { Header } from './Header';
import { IconButton } from './IconButton';
import { FailureNotice } from './Notice';
import { OfflineBanner } from './OfflineBanner';
import { ScrollBody } from './ScrollBody';

/**
 * The slide-up sheet of every edit. Mount it to open it, so that each opening starts afresh.
 * Closing it while `dirty` asks first, and while `saving` it stays, to show a failure.
 */
export function EditSheet({
	title,
	confirmLabel = 'Guardar',
	valid,
	dirty,
	saving,
	error,
	onConfirm,
	onClose,
	children,
}) {
	const [asking, setAsking] = useState(false);
	const insets = useSafeAreaInsets();
	const { afterDismissal, onDismiss } = useAfterDismissal();
	// An iOS page sheet already starts below the status bar.
	const edges = {
		paddingTop: Platform.OS === 'ios' ? 8 : insets.top,
		paddingBottom: insets.bottom,
	};

	function close() {
		if (saving) return;
		if (dirty) setAsking(true);
		else onClose();
	}

	function discard() {
		setAsking(false);
		afterDismissal(onClose);
	}

	return (
		<Modal
			statusBarTranslucent
			navigationBarTranslucent
			animationType="slide"
			presentationStyle="pageSheet"
			aria-label={title}
			onRequestClose={close}
		>
			<View className="flex-1 items-center bg-background" style={edges}>
				<View className="w-full max-w-xl flex-1">
					<Header
						title={title}
						left={
							<IconButton
								icon="close"
								label="Cerrar"
								tone="muted"
								disabled={saving}
								onPress={close}
							/>
						}
						right={
							<Button
								label={confirmLabel}
								variant="plain"
								writes
								disabled={!valid}
								loading={saving}
								onPress={() => onConfirm()}
							/>
						}
					/>
					<OfflineBanner />
					{error && (
						<View className="px-4 pt-2">
							<FailureNotice error={error} onRetry={onConfirm} />
						</View>
					)}
					<ScrollBody>{children}</ScrollBody>
				</View>
			</View>
			<ConfirmDialog
				open={asking}
				title="¿Descartar los cambios?"
				message="Lo que cambiaste aún no se ha guardado."
				confirmLabel="Descartar"
				cancelLabel="Seguir editando"
				writes={false}
				onConfirm={discard}
				onDismiss={onDismiss}
				onClose={() => setAsking(false)}
			/>
		</Modal>
	);
}
