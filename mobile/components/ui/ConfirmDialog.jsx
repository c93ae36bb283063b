import * as AlertDialog from '@rn-primitives/alert-dialog';
import { Modal, ScrollView, View } from 'react-native';
import { Button } from './Button';
import { FailureNotice } from './Notice';
import { Text } from './Text';

/**
 * Asks before something destructive. It stays open while `loading` and shows `error`, so the caller
 * closes it on success. It sits in a Modal, not a portal, so that it can also cover a form sheet.
 */
export function ConfirmDialog({
	open,
	title,
	message,
	confirmLabel,
	cancelLabel = 'Volver',
	onConfirm,
	onClose,
	onDismiss,
	loading,
	error,
	writes = true,
}) {
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			visible={open}
			animationType="fade"
			aria-label={title}
			onRequestClose={() => loading || onClose()}
			onDismiss={onDismiss}
		>
			<AlertDialog.Root open style={{ flex: 1 }}>
				<ScrollView
					className="bg-scrim"
					contentContainerClassName="grow items-center justify-center p-6"
				>
					<AlertDialog.Content style={{ width: '100%', maxWidth: 340 }}>
						<View className="gap-3 rounded-2xl bg-card p-5">
							<AlertDialog.Title>
								<Text variant="headline">{title}</Text>
							</AlertDialog.Title>
							<AlertDialog.Description>
								<Text className="text-muted">{message}</Text>
							</AlertDialog.Description>
							<FailureNotice error={error} />
							<Button
								label={confirmLabel}
								variant="destructive"
								writes={writes}
								loading={loading}
								onPress={() => onConfirm()}
								className="mt-1"
							/>
							<Button
								label={cancelLabel}
								variant="secondary"
								disabled={loading}
								onPress={onClose}
							/>
						</View>
					</AlertDialog.Content>
				</ScrollView>
			</AlertDialog.Root>
		</Modal>
	);
}
