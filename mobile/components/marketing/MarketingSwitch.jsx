import { View } from 'react-native';
import { useMe } from '@/hooks/useMe';
import { useSavedSwitch } from '@/hooks/useSavedSwitch';
import { longDate } from '@/lib/dates';
import { FailureNotice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { MarketingChoice } from './MarketingChoice';

function sinceWhen({ marketingOptIn, marketingChangedAt, timezone }) {
	if (!marketingChangedAt) return 'No recibes estos correos.';
	const date = longDate(marketingChangedAt, timezone);
	return `${marketingOptIn ? 'Activado' : 'Desactivado'} desde el ${date}.`;
}

/** `place` is 'paywall' or 'settings', and goes into the consent record. */
export function MarketingSwitch({ place }) {
	const me = useMe();
	const { value, change, saving, error, retry } = useSavedSwitch('marketingOptIn', {
		marketingPlace: place,
	});
	const note = place === 'settings' ? sinceWhen(me) : 'No cambia tu prueba ni el precio.';
	return (
		<View className="gap-2">
			<MarketingChoice email={me.email} value={value} onChange={change} />
			<FailureNotice title="No se guardó tu elección" error={error} onRetry={retry} />
			<Text variant="caption" className="px-4">
				{saving ? 'Guardando…' : note}
			</Text>
		</View>
	);
}
