import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { periodOf } from '@/lib/planTerms';
import { Card } from '../ui/Card';
import { CheckMark } from '../ui/CheckMark';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

/** The billed amount is the largest text, as both stores require. */
export function PlanOption({ product, saving, selected, onSelect }) {
	return (
		<Card
			role="radio"
			aria-checked={selected}
			onPress={onSelect}
			className={classes(
				'flex-row items-center border-2 px-3.5 py-3',
				selected ? 'border-accent' : 'border-card',
			)}
		>
			<CheckMark round on={selected} />
			<View className="flex-1">
				<View className="flex-row flex-wrap items-center justify-between gap-x-2">
					<Text className="text-muted">{product.label}</Text>
					{product.trialDays > 0 && (
						<Chip tone="success" label={`${product.trialDays} días gratis`} />
					)}
					{saving > 0 && <Chip tone="accent" label={`Ahorras ${saving}%`} />}
				</View>
				<Text variant="title">{`${product.localizedPrice} al ${periodOf(product)}`}</Text>
			</View>
		</Card>
	);
}
