import { useMutation } from '@tanstack/react-query';
import { billing } from '@/api/billing';
import { reloadMe } from '@/hooks/useMe';
import { notify } from '@/lib/notify';

/** Buying and restoring, which end alike. `attempt` is a product's id, or 'restore'. */
export function usePurchase(onActive) {
	return useMutation({
		async mutationFn(attempt) {
			const { active } = await (attempt === 'restore'
				? billing.restore()
				: billing.purchase(attempt));
			if (!active) throw new Error('No encontramos una suscripción activa en esta cuenta.');
			await reloadMe();
		},
		onSuccess() {
			notify('Ya tienes Pro');
			onActive();
		},
	});
}
