import { View } from 'react-native';
import { useMe } from '@/hooks/useMe';
import { copyLink } from '@/lib/shareLink';
import { ShareLinkButton } from '../ShareLinkButton';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function LinkCard() {
	const me = useMe();
	const [beforeCode, afterCode] = me.link.split(me.linkCode);
	return (
		<Card>
			<View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
				<Text role="heading" aria-level={2} variant="headline">
					Tu link
				</Text>
				<Text variant="secondary">{`Código ${me.linkCode}`}</Text>
			</View>
			<Text selectable variant="caption" className="rounded-lg bg-background p-3 web:break-all">
				{beforeCode}
				<Text variant="caption" className="font-semibold text-accent">
					{me.linkCode}
				</Text>
				{afterCode}
			</Text>
			<View className="flex-row flex-wrap gap-2">
				<Button
					label="Copiar"
					icon="copy-outline"
					variant="secondary"
					className="grow px-2"
					onPress={() => copyLink(me)}
				/>
				<ShareLinkButton label="Compartir" className="grow px-2" />
			</View>
		</Card>
	);
}
