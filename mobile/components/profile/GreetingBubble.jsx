import { View } from 'react-native';
import { openingLines } from '#schemas/greeting';
import { oneLine } from '#schemas/text';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** The first lines that a patient will read, from the same function that the assistant uses. */
export function GreetingBubble({ displayName, greeting }) {
	return (
		<View className="gap-1.5">
			<View className="flex-row items-center gap-1.5">
				<Icon name="logo-whatsapp" tone="success" size={15} />
				<Text variant="caption" className="flex-1">
					Así saludará a tus pacientes
				</Text>
			</View>
			<View className="mr-4 rounded-2xl rounded-tl-sm bg-success-soft px-3 py-2">
				<Text className="text-[15px] leading-5">
					{openingLines({
						displayName: oneLine(displayName) || '(tu nombre)',
						greeting: greeting?.trim(),
					})}
				</Text>
			</View>
		</View>
	);
}
