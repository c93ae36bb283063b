import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { billing } from '@/api/billing';
import { useMe } from '@/hooks/useMe';
import { chargeTerms, savingOf } from '@/lib/planTerms';
import { LegalLinks } from '../LegalLinks';
import { MarketingSwitch } from '../marketing/MarketingSwitch';
import { BulletPoint } from '../ui/BulletPoint';
import { Button } from '../ui/Button';
import { Heading } from '../ui/Heading';
import { FailureNotice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { PlanOption } from './PlanOption';
import { usePurchase } from './usePurchase';

const BENEFITS = [
	{ icon: 'chatbubble-ellipses-outline', title: 'Responde por WhatsApp a toda hora' },
	{ icon: 'calendar-outline', title: 'Agenda, cambia y cancela por ti' },
	{ icon: 'alarm-outline', title: 'Envía recordatorios de cada cita' },
];

export function Paywall({ onActive, onDecline }) {
	const me = useMe();
	const products = useQuery({ queryKey: ['products'], queryFn: billing.getProducts, gcTime: 0 });
	const [chosenId, setChosenId] = useState('monthly');
	const { mutate, variables: attempt, isPending, error } = usePurchase(onActive);
	const chosen = products.data?.find(({ id }) => id === chosenId);
	const attemptProps = (name) => ({
		writes: true,
		loading: isPending && attempt === name,
		disabled: isPending && attempt !== name,
		onPress: () => mutate(name),
	});

	const offer = chosen?.trialDays ? 'Empezar prueba gratis' : 'Suscribirme';
	const footer = chosen && (
		<>
			<FailureNotice
				title={error?.transient && 'No se pudo contactar a la tienda'}
				error={error}
				onRetry={attempt === 'restore' && (() => mutate(attempt))}
			/>
			<Button
				label={error?.transient && attempt === chosen.id ? 'Reintentar' : offer}
				{...attemptProps(chosen.id)}
			/>
			<Text variant="caption" className="text-center">
				{chargeTerms(chosen, me)}
			</Text>
		</>
	);

	return (
		<Screen
			title="Citas Pro"
			right={<Button label="Ahora no" variant="plain" onPress={onDecline} />}
			footer={footer}
			className="pt-1"
		>
			<Heading
				title="Activa tu asistente"
				lead="Sin Pro puedes usar la app, pero tu link no recibe citas."
			/>
			<View className="gap-2">
				{BENEFITS.map((benefit) => (
					<BulletPoint key={benefit.icon} {...benefit} />
				))}
			</View>
			<QueryState query={products}>
				{(plans) => (
					<View role="radiogroup" aria-label="Plan" className="gap-2">
						{plans.map((plan) => (
							<PlanOption
								key={plan.id}
								product={plan}
								saving={savingOf(plan, plans)}
								selected={plan.id === chosenId}
								onSelect={() => setChosenId(plan.id)}
							/>
						))}
					</View>
				)}
			</QueryState>
			<MarketingSwitch place="paywall" />
			<View>
				<Button label="Restaurar compras" variant="plain" {...attemptProps('restore')} />
				<LegalLinks />
			</View>
		</Screen>
	);
}
