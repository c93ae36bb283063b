import { MEXICO_ZONES } from '#schemas/profile';

/** The phone's zone when it is one of Mexico's. */
function detectedZone() {
	const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
	return MEXICO_ZONES.find(({ id }) => id === timeZone)?.id;
}

/** The profile form's starting values. The phone's zone is proposed only until one has been saved. */
export const profileValues = (me) => ({
	displayName: me.displayName ?? '',
	specialty: me.specialty,
	modes: me.modes?.length ? me.modes : ['in_person'],
	address: me.address ?? '',
	videoLink: me.videoLink ?? '',
	contactPhone: me.contactPhone ?? '',
	timezone: (me.onboardingStep === 0 && detectedZone()) || me.timezone,
});

/** Mexico's zones by city, plus `current`, which the API lets be any zone. */
export function zoneOptions(current) {
	const options = MEXICO_ZONES.map(({ id, label }) => ({ value: id, label }));
	return options.some(({ value }) => value === current)
		? options
		: [...options, { value: current, label: current }];
}
