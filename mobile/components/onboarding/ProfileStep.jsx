import { saveMe } from '@/hooks/useMe';
import { useSubmit } from '@/hooks/useSubmit';
import { ProfileFields } from '../profile/ProfileFields';
import { SaveStepButton } from './SaveStepButton';
import { StepFrame } from './StepFrame';

export function ProfileStep({ form, onDone }) {
	const submission = useSubmit(form, saveMe, onDone);
	return (
		<StepFrame
			number={1}
			title="Tu consultorio"
			lead="Con esto se presenta tu asistente."
			footer={<SaveStepButton label="Continuar" submission={submission} />}
		>
			<ProfileFields form={form} />
		</StepFrame>
	);
}
