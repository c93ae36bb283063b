import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

/** One line of an explanation, led by an icon. */
export function BulletPoint({ icon, tone = 'accent', title, text }) {
	return (
		<View className="flex-row gap-3">
			<Icon name={icon} tone={tone} size={22} />
			<View className="flex-1 gap-0.5">
				<Text className={text && 'font-semibold'}>{title}</Text>
				{text && <Text variant="secondary">{text}</Text>}
			</View>
		</View>
	);
}
