import { View } from 'react-native';
import { Text } from './Text';

/** A centred title between two optional controls. */
export function Header({ title, left, right }) {
	return (
		<View className="min-h-[52px] flex-row items-center gap-1 px-2">
			<View className="min-w-11 grow basis-0 flex-row">{left}</View>
			<Text
				role="heading"
				variant="headline"
				numberOfLines={1}
				className="max-w-[58%] shrink text-center"
			>
				{title}
			</Text>
			<View className="min-w-11 grow basis-0 flex-row justify-end">{right}</View>
		</View>
	);
}
