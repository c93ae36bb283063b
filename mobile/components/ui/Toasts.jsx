import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const ABOVE_TAB_BAR = 72;

function Bubble({ isVisible, text1, props: { retry }, hide, icon, tone }) {
	useAnnouncement(isVisible && text1);
	// The library only slides a hidden toast out of sight, where a screen reader would still find it.
	if (!isVisible) return null;
	return (
		<View
			role="alert"
			className="min-h-[52px] w-11/12 max-w-md flex-row items-center gap-2.5 rounded-lg border border-outline bg-raised px-3 py-1"
		>
			<Icon name={icon} tone={tone} size={22} />
			<Text className="flex-1 py-1.5 text-[15px]">{text1}</Text>
			{retry && (
				<Button
					label="Reintentar"
					variant="plain"
					onPress={() => {
						hide();
						retry();
					}}
				/>
			)}
		</View>
	);
}

const KINDS = {
	done: (toast) => <Bubble {...toast} icon="checkmark-circle-outline" tone="success" />,
	failed: (toast) => <Bubble {...toast} icon="alert-circle-outline" tone="danger" />,
};

export function Toasts() {
	const { bottom } = useSafeAreaInsets();
	return (
		<Toast config={KINDS} type="done" position="bottom" bottomOffset={bottom + ABOVE_TAB_BAR} />
	);
}
