import { useMemo, useRef } from 'react';
import { View } from 'react-native';
import { GiftedChat } from 'react-native-gifted-chat';
import { fetchMessages } from '@/api/conversations';
import { useNow } from '@/hooks/useNow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { dayOf } from '@/lib/days';
import { ListEnd } from '../ui/ListEnd';
import { QueryState } from '../ui/QueryState';
import { ScrollBody } from '../ui/ScrollBody';
import { Bubble } from './Bubble';
import { ReplyBox } from './ReplyBox';

/** Newest first, as the chat takes them. With no `createdAt` it draws no days in the phone's zone. */
function chatRows(pages, timezone) {
	const messages = pages.flatMap((page) => [...page.items].reverse());
	const days = messages.map(({ createdAt }) => dayOf(createdAt, timezone));
	return messages.map((message, index) => ({
		_id: message.id,
		user: { _id: message.sender },
		message,
		opensDay: days[index] === days[index + 1] ? null : days[index],
	}));
}

export function Thread({ conversation }) {
	const { today, timezone } = useNow();
	const list = useRef(null);
	const query = usePagedQuery({
		queryKey: ['messages', conversation.id],
		fetchPage: (cursor) => fetchMessages(conversation.id, cursor),
	});
	const pages = query.data?.pages;
	const rows = useMemo(() => pages && chatRows(pages, timezone), [pages, timezone]);

	if (!rows) {
		return (
			<ScrollBody>
				<QueryState query={query} />
			</ScrollBody>
		);
	}
	return (
		<GiftedChat
			colorScheme="dark"
			messages={rows}
			messagesContainerRef={list}
			isDayAnimationEnabled={false}
			keyboardAvoidingViewProps={{ automaticOffset: true, keyboardVerticalOffset: 0 }}
			listProps={{
				'aria-label': 'Mensajes de la conversación',
				tabIndex: 0,
				onEndReached: query.loadMore,
				onEndReachedThreshold: 1,
				ListFooterComponent: (
					<View className="px-4 pt-2">
						<ListEnd query={query} />
					</View>
				),
			}}
			renderMessage={({ currentMessage: { message, opensDay } }) => (
				<Bubble message={message} opensDay={opensDay} today={today} timezone={timezone} />
			)}
			renderInputToolbar={() => (
				<ReplyBox
					conversation={conversation}
					onSent={() => list.current?.scrollToOffset({ offset: 0 })}
				/>
			)}
		/>
	);
}
