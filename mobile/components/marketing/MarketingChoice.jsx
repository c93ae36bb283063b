import { View } from 'react-native';
import { marketingWording } from '#schemas/marketing';
import { PRIVACY_URL } from '@/lib/openPage';
import { CheckMark } from '../ui/CheckMark';
import { PageLink } from '../ui/PageLink';
import { SwitchRow } from '../ui/SwitchRow';

/**
 * The one place that asks about news by email, in the words that the consent record refers to. It is a
 * box where it is sent with a form, and a switch where it saves at once.
 */
export function MarketingChoice({ email, value, onChange, asBox }) {
	const manner = asBox
		? { role: 'checkbox', trailing: <CheckMark on={value} /> }
		: { writes: true };
	return (
		<View className="overflow-hidden rounded-lg bg-card">
			<SwitchRow
				title="Novedades por correo"
				detail={marketingWording(email)}
				value={value}
				onChange={onChange}
				{...manner}
			/>
			<View className="-mt-2 px-4">
				<PageLink label="Cómo usamos tu correo" url={PRIVACY_URL} />
			</View>
		</View>
	);
}
