import { View } from 'react-native';
import { Chip } from '../ui/Chip';

const HANDOFFS = {
	clinical: 'Tema clínico',
	requested: 'Pidió hablar contigo',
	unclear: 'No se le entendió',
	complaint: 'Tiene una queja',
};

/** Why a conversation needs the professional, and what keeps the assistant quiet in it. */
export function ConversationChips({ conversation }) {
	const { handoffOpen, handoffReason, flagged, assistantPaused, noContact } = conversation;
	if (!(handoffOpen || flagged || assistantPaused || noContact)) return null;
	return (
		<View className="flex-row flex-wrap gap-1.5">
			{handoffOpen && <Chip label={HANDOFFS[handoffReason]} tone="alert" />}
			{flagged && !handoffOpen && <Chip label="Por revisar" tone="warning" />}
			{assistantPaused && <Chip label="Asistente en pausa" />}
			{noContact && <Chip label="No contactar" />}
		</View>
	);
}
