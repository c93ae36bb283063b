import { useLocalSearchParams } from 'expo-router';
import { Conversation } from '@/components/inbox/Conversation';

export default function ConversationRoute() {
	const { id } = useLocalSearchParams();
	return <Conversation key={id} id={id} />;
}
