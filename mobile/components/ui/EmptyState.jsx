import { useWindowDimensions, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

// On a shorter screen the picture would push the button out of sight.
const ROOM_FOR_PICTURE = 640;

/** Says why there is nothing to show; its children are what to do next. */
export function EmptyState({ icon, title, message, children }) {
	const { height } = useWindowDimensions();
	return (
		<View className="grow items-center justify-center gap-2 px-4 py-4">
			{height >= ROOM_FOR_PICTURE && (
				<View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-card">
					<Icon name={icon} size={30} />
				</View>
			)}
			<Text variant="title" className="text-center">
				{title}
			</Text>
			<Text className="text-center text-muted">{message}</Text>
			{children && <View className="mt-3 gap-2">{children}</View>}
		</View>
	);
}
