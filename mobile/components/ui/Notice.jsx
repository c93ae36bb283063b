import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { classes } from '@/lib/classes';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
	accent: ['bg-accent-soft', 'information-circle-outline'],
	success: ['bg-success-soft', 'checkmark-circle-outline'],
	warning: ['bg-warning-soft', 'warning-outline'],
	danger: ['bg-danger-soft', 'alert-circle-outline'],
};

/** A tinted statement. `action` is the props of its Button. */
export function Notice({ tone = 'accent', title, message, action }) {
	const [box, icon] = TONES[tone];
	return (
		<View
			role={tone === 'danger' ? 'alert' : undefined}
			className={classes('gap-3 rounded-lg p-3', box)}
		>
			<View className="flex-row gap-2.5">
				<Icon name={icon} tone={tone} size={22} />
				<View className="flex-1 gap-0.5">
					{title && <Text className="font-semibold">{title}</Text>}
					{message && <Text className="text-sm">{message}</Text>}
				</View>
			</View>
			{action && <Button className="min-h-11" {...action} />}
		</View>
	);
}

/** A failed call's cause, with Retry when trying again could help. Draws nothing without an error. */
export function FailureNotice({ error, title, onRetry }) {
	useAnnouncement(error?.message);
	if (!error) return null;
	const action = onRetry &&
		error.transient && { label: 'Reintentar', variant: 'secondary', onPress: () => onRetry() };
	return <Notice tone="danger" title={title} message={error.message} action={action} />;
}
