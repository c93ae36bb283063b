import { useEffect, useState } from 'react';
import { AVAILABILITY_LIMITS, availabilitySchema } from '#schemas/availability';
import { profileSchema } from '#schemas/profile';
import { useMe } from '@/hooks/useMe';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { profileValues } from '@/lib/profileValues';
import { PRESETS } from '@/lib/weeklyHours';
import { useSession } from '@/stores/session';
import { CalendarStep } from './CalendarStep';
import { HoursStep } from './HoursStep';
import { ProfileStep } from './ProfileStep';

const FIRST_HOURS = {
	windows: PRESETS[0].windows,
	slotMinutes: AVAILABILITY_LIMITS.slotMinutes.initial,
	bufferMinutes: AVAILABILITY_LIMITS.bufferMinutes.initial,
};

/** Starts at the step that the server has reached. Both forms live here, so Back loses nothing. */
export function Onboarding() {
	const me = useMe();
	const [step, setStep] = useState(me.onboardingStep);
	const profile = useSchemaForm(profileSchema, profileValues(me), { mode: 'onSubmit' });
	const hours = useSchemaForm(availabilitySchema, FIRST_HOURS);

	const subscribed = me.entitlement.active;
	useEffect(() => useSession.setState({ paywallDue: !subscribed }), [subscribed]);

	if (step === 0) return <ProfileStep form={profile} onDone={() => setStep(1)} />;
	if (step === 1) return <CalendarStep onBack={() => setStep(0)} onDone={() => setStep(2)} />;
	return <HoursStep form={hours} onBack={() => setStep(1)} />;
}
