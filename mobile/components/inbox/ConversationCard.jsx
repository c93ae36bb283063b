import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { clockTime } from '@/lib/dates';
import { dayOf, formatDay, inSameYear, nearDayName } from '@/lib/days';
import { patientLabel } from '@/lib/patientLabels';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { boldParts } from './boldParts';
import { ConversationChips } from './ConversationChips';
import { SENDERS } from './senders';

function whenLabel(instant, today, timezone) {
	const day = dayOf(instant, timezone);
	if (day === today) return clockTime(instant, timezone);
	return nearDayName(day, today) ?? formatDay(day, inSameYear(day, today) ? 'd MMM' : 'd MMM yyyy');
}

function preview({ sender, text }) {
	const line = boldParts(text).join('').replace(/\s+/g, ' ');
	return sender === 'patient' ? line : `${SENDERS[sender]}: ${line}`;
}

export const ConversationCard = memo(function ConversationCard({ conversation, today, timezone }) {
	const { id, patientName, waPhone, lastMessage, lastMessageAt } = conversation;
	return (
		<Card className="gap-1.5 py-3" onPress={() => router.push(`/conversations/${id}`)}>
			<View className="flex-row items-center gap-3">
				<Text variant="headline" numberOfLines={1} className="flex-1">
					{patientLabel(patientName, waPhone)}
				</Text>
				<Text variant="caption">{whenLabel(lastMessageAt, today, timezone)}</Text>
			</View>
			{lastMessage && (
				<Text variant="secondary" numberOfLines={2}>
					{preview(lastMessage)}
				</Text>
			)}
			<ConversationChips conversation={conversation} />
		</Card>
	);
});
