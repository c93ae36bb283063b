import { useState } from 'react';
import { useInbox } from '@/hooks/useInbox';
import { useNow } from '@/hooks/useNow';
import { refresh } from '@/sync/refresh';
import { RefreshButton } from '../RefreshButton';
import { ShareLinkButton } from '../ShareLinkButton';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { ConversationCard } from './ConversationCard';

const FILTERS = { all: 'Todas', attention: 'Requieren atención' };

const EMPTY = {
	all: (
		<EmptyState
			icon="chatbubbles-outline"
			title="Sin conversaciones"
			message="Aquí verás lo que tus pacientes escriban a tu asistente."
		>
			<ShareLinkButton />
		</EmptyState>
	),
	attention: (
		<EmptyState
			icon="checkmark-done-outline"
			title="Todo al día"
			message="Ninguna conversación requiere tu atención."
		/>
	),
};

const refreshInbox = () => refresh(['inbox']);

export function Inbox() {
	const { today, timezone } = useNow();
	const [filter, setFilter] = useState('all');
	const all = useInbox();
	const filtered = useInbox(filter);
	// Until the filter's own list has been read, as when offline, the full list stands in for it.
	const items = filtered.data ? filtered.items : all.items.filter((row) => row.needsAttention);

	return (
		<Screen
			title="Mensajes"
			inTabs
			scroll={false}
			right={<RefreshButton onRefresh={refreshInbox} />}
		>
			<ChoiceGroup
				label="Filtro"
				options={FILTERS}
				value={filter}
				onChange={setFilter}
				className="px-4 py-1"
			/>
			<PagedList
				key={filter}
				query={filtered}
				items={items}
				empty={EMPTY[filter]}
				onRefresh={refreshInbox}
				renderItem={({ item }) => (
					<ConversationCard conversation={item} today={today} timezone={timezone} />
				)}
			/>
		</Screen>
	);
}
