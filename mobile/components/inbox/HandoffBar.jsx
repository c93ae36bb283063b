import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { resolveConversation } from '@/api/conversations';
import { usePatientChange } from '@/hooks/usePatientChange';
import { notifyFailure } from '@/lib/notify';
import { refreshConversation } from '@/sync/refresh';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { ConversationChips } from './ConversationChips';

const BUTTON = 'min-h-11 shrink grow px-2';

function assistantState({ assistantPaused, handoffOpen }) {
	if (assistantPaused) return 'El asistente no le responderá hasta que lo reanudes.';
	return handoffOpen ? 'El asistente no le responderá hasta que marques resuelto.' : null;
}

/** Who is answering this patient, and the buttons that change it. */
export function HandoffBar({ conversation }) {
	const { id, patientId, needsAttention, assistantPaused } = conversation;
	const state = assistantState(conversation);
	const pausing = usePatientChange(patientId);
	const resolving = useMutation({
		mutationFn: () => resolveConversation(id),
		onSuccess: () => refreshConversation(id),
		onError: (error) => notifyFailure(error.message, () => resolving.mutate()),
	});
	return (
		<View className="gap-2 border-b border-raised px-4 pb-3 pt-1">
			<ConversationChips conversation={conversation} />
			{state && <Text variant="caption">{state}</Text>}
			<View className="flex-row gap-2">
				<Button
					label={assistantPaused ? 'Reanudar asistente' : 'Pausar asistente'}
					variant="secondary"
					writes
					className={BUTTON}
					loading={pausing.isPending}
					onPress={() => pausing.mutate({ assistantPaused: !assistantPaused })}
				/>
				{needsAttention && (
					<Button
						label="Marcar resuelto"
						writes
						className={BUTTON}
						loading={resolving.isPending}
						onPress={() => resolving.mutate()}
					/>
				)}
			</View>
		</View>
	);
}
