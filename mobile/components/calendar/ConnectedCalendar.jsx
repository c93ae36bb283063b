import { View } from 'react-native';
import { counted } from '@/lib/words';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const weekSummary = (events) =>
	events === 0
		? 'No vemos eventos esta semana. Si esperabas alguno, revisa que sea la cuenta correcta.'
		: `Vemos ${counted(events, 'evento')} esta semana.`;

/** `eventsThisWeek` is known only right after connecting. */
export function ConnectedCalendar({ account, eventsThisWeek }) {
	return (
		<>
			<Card className="items-center py-6">
				<Icon name="checkmark-circle" tone="success" size={48} />
				<View className="w-full gap-1">
					<Text variant="title" className="text-center">
						Calendario conectado
					</Text>
					<Text className="text-center">{account}</Text>
					{Number.isInteger(eventsThisWeek) && (
						<Text variant="secondary" className="text-center">
							{weekSummary(eventsThisWeek)}
						</Text>
					)}
				</View>
			</Card>
			<Notice
				title="Solo bloquean los eventos marcados como Ocupado"
				message="Google marca como Disponible los de todo el día. Cámbialos a Ocupado para cerrar vacaciones o días libres."
			/>
		</>
	);
}
