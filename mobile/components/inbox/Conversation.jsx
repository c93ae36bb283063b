import { router } from 'expo-router';
import { fetchConversation } from '@/api/conversations';
import { useRecord } from '@/hooks/useRecord';
import { patientLabel } from '@/lib/patientLabels';
import { IconButton } from '../ui/IconButton';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { HandoffBar } from './HandoffBar';
import { Thread } from './Thread';

export function Conversation({ id }) {
	const query = useRecord({
		queryKey: ['conversation', id],
		fetchRecord: fetchConversation,
		listKey: ['inbox'],
	});
	const conversation = query.data;
	if (!conversation) {
		return (
			<Screen title="Conversación" back="/inbox">
				<QueryState query={query} />
			</Screen>
		);
	}
	return (
		<Screen
			title={patientLabel(conversation.patientName, conversation.waPhone)}
			back="/inbox"
			scroll={false}
			right={
				<IconButton
					icon="person-circle-outline"
					label="Ver paciente"
					onPress={() => router.push(`/patients/${conversation.patientId}`)}
				/>
			}
		>
			<HandoffBar conversation={conversation} />
			<Thread conversation={conversation} />
		</Screen>
	);
}
