import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Text } from './Text';

export const FIELD_BOX = 'min-h-12 rounded-lg border border-outline bg-background px-3';

export function FieldError({ message }) {
	useAnnouncement(message);
	if (!message) return null;
	return (
		<Text role="alert" className="text-sm text-danger">
			{message}
		</Text>
	);
}

/** A control with its label above, and its error or else its hint below. */
export function Field({ label, hint, error, children }) {
	return (
		<View className="gap-1.5">
			<Text variant="label">{label}</Text>
			{children}
			<FieldError message={error} />
			{hint && !error ? <Text variant="caption">{hint}</Text> : null}
		</View>
	);
}
