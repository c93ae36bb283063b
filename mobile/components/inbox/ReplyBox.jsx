import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { InputToolbar } from 'react-native-gifted-chat';
import { replySchema } from '#schemas/message';
import { sendReply } from '@/api/conversations';
import { palette } from '@/constants/palette';
import { useNow } from '@/hooks/useNow';
import { dayAndTime, dayOf, nearDayName } from '@/lib/days';
import { useOnline } from '@/stores/connection';
import { removeFromDraft, saveDraft, useDraft } from '@/stores/drafts';
import { refreshConversation } from '@/sync/refresh';
import { FieldError } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { FailureNotice } from '../ui/Notice';
import { Text } from '../ui/Text';

const ONE_LINE = 46;
const FIVE_LINES = 134;

const TEXT_BOX = {
	minHeight: ONE_LINE,
	paddingTop: 11,
	paddingBottom: 11,
	paddingHorizontal: 12,
	borderWidth: 1,
	borderRadius: 10,
	borderColor: palette.outline,
	color: palette.foreground,
};

/** WhatsApp takes free text only for 24 hours after the patient's last message. */
function replyWindow({ windowOpenUntil: until, noContact }, { now, today, timezone }) {
	if (until && Date.parse(until) > now) {
		const closing = dayAndTime(until, timezone, nearDayName(dayOf(until, timezone), today));
		return { note: `WhatsApp te deja responder hasta ${closing}.` };
	}
	if (noContact) {
		return { blocked: true, note: 'Pidió no recibir mensajes. Podrás responder si te escribe.' };
	}
	return {
		note: 'Pasaron más de 24 horas desde su último mensaje. Le avisaremos y recibirá el tuyo cuando conteste.',
	};
}

export function ReplyBox({ conversation, onSent }) {
	const { id } = conversation;
	const { note, blocked } = replyWindow(conversation, useNow());
	const available = useOnline() && !blocked;
	const draft = useDraft(id);
	const text = draft?.text ?? '';
	const checked = replySchema.safeParse(draft);
	const sending = useMutation({
		mutationFn: (reply) => sendReply(id, reply),
		async onSuccess(_, reply) {
			removeFromDraft(id, reply.text);
			await refreshConversation(id);
			onSent();
		},
	});

	return (
		<View className="gap-2 border-t border-raised bg-background py-2 pl-4 pr-2">
			<View className="gap-2 pr-2">
				<FailureNotice title="No se confirmó el envío" error={sending.error} />
				<FieldError message={text.trim() && checked.error?.issues[0].message} />
				<Text variant="caption">{note}</Text>
			</View>
			<InputToolbar
				text={text}
				containerStyle={{ borderTopWidth: 0, backgroundColor: palette.background }}
				textInputProps={{
					accessibilityLabel: 'Mensaje',
					placeholder: 'Escribe un mensaje',
					placeholderTextColor: palette.muted,
					selectionColor: palette.accent,
					readOnly: !available,
					onChangeText: (typed) => saveDraft(id, typed),
					// In a browser the box grows with its text, but would not shrink once emptied.
					style: [TEXT_BOX, { maxHeight: text ? FIVE_LINES : ONE_LINE }],
				}}
				renderSend={() => (
					<IconButton
						icon="arrow-up-circle"
						label="Enviar"
						size={36}
						className="ml-1"
						disabled={!available || !checked.success}
						loading={sending.isPending}
						onPress={() => sending.mutate(draft)}
					/>
				)}
			/>
		</View>
	);
}
