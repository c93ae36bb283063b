import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { availabilitySchema } from '#schemas/availability';
import { previewSlots } from '@/api/availability';
import { useDebounced } from '@/hooks/useDebounced';

/** The slots that a patient would be offered with these unsaved hours, from the server's own engine. */
export function useSlotPreview(availability) {
	const settled = useDebounced(availability);
	const usable = availabilitySchema.safeParse(settled).success;
	const { data, error, isFetching, refetch } = useQuery({
		queryKey: ['slot-preview', settled],
		queryFn: () => previewSlots(settled),
		enabled: usable,
		placeholderData: keepPreviousData,
		gcTime: 0,
	});
	return { usable, slots: data?.items, error, isFetching, refetch };
}
