import { useMutation } from '@tanstack/react-query';
import { memo } from 'react';
import { View } from 'react-native';
import { resendMessage } from '@/api/conversations';
import { classes } from '@/lib/classes';
import { clockTime } from '@/lib/dates';
import { dayName, nearDayName } from '@/lib/days';
import { notifyFailure } from '@/lib/notify';
import { capitalized } from '@/lib/words';
import { refreshConversation } from '@/sync/refresh';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { boldParts } from './boldParts';
import { SENDERS } from './senders';

const LOOKS = {
	patient: { side: 'items-start', box: 'rounded-bl bg-raised' },
	assistant: { side: 'items-end', box: 'rounded-br bg-accent-soft' },
	professional: { side: 'items-end', box: 'rounded-br bg-primary' },
	system: { side: 'items-center', box: 'border border-raised' },
};

const DELIVERY = {
	sent: 'Enviado',
	delivered: 'Entregado',
	read: 'Leído',
	failed: 'No se entregó',
};

function deliveryWord({ sender, deliveryStatus, held }) {
	if (sender === 'patient') return null;
	if (held) return 'En espera de que conteste';
	return DELIVERY[deliveryStatus] ?? (sender === 'system' ? null : 'Enviando');
}

function ResendButton({ message }) {
	const { mutate, isPending } = useMutation({
		mutationFn: () => resendMessage(message),
		onError: (error) => notifyFailure(error.message),
		onSettled: () => refreshConversation(message.conversationId),
	});
	return (
		<Button
			label="Reintentar"
			icon="refresh"
			variant="danger"
			writes
			loading={isPending}
			onPress={() => mutate()}
		/>
	);
}

/** A message with its sender, time and delivery. `opensDay` is the day of which it is the first. */
export const Bubble = memo(function Bubble({ message, opensDay, today, timezone }) {
	const { sender, text, createdAt, deliveryStatus } = message;
	const { side, box } = LOOKS[sender];
	const failed = deliveryStatus === 'failed';
	const facts = [SENDERS[sender], clockTime(createdAt, timezone), deliveryWord(message)];
	return (
		<View className={classes('gap-1 px-4 py-1.5', side)}>
			{opensDay && (
				<Text variant="label" className="self-center py-2">
					{capitalized(nearDayName(opensDay, today) ?? dayName(opensDay, today))}
				</Text>
			)}
			<View className={classes('max-w-[85%] rounded-2xl px-3 py-2', box)}>
				<Text selectable>
					{boldParts(text).map((part, index) =>
						index % 2 === 0 ? (
							part
						) : (
							<Text key={index} className="font-semibold">
								{part}
							</Text>
						),
					)}
				</Text>
			</View>
			<Text variant="caption" className={failed && 'text-danger'}>
				{facts.filter(Boolean).join(' · ')}
			</Text>
			{failed && <ResendButton message={message} />}
		</View>
	);
});
