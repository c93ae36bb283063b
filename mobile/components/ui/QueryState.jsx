import { View } from 'react-native';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';

function Skeleton() {
	return (
		<View role="progressbar" aria-label="Cargando" className="gap-3">
			{['w-2/3', 'w-1/2', 'w-3/5'].map((width) => (
				<Card key={width}>
					<View className={`h-4 rounded bg-raised ${width}`} />
					<View className="h-3 w-1/3 rounded bg-raised" />
				</Card>
			))}
		</View>
	);
}

/** A skeleton, then `children(data)`, or the failure with Retry. Data already held wins over a failure. */
export function QueryState({ query, children }) {
	if (query.data !== undefined) return children(query.data);
	if (!query.isError) return <Skeleton />;
	return (
		<EmptyState
			icon="cloud-offline-outline"
			title="No se pudo cargar"
			message={query.error.message}
		>
			<Button label="Reintentar" variant="secondary" onPress={() => query.refetch()} />
		</EmptyState>
	);
}
