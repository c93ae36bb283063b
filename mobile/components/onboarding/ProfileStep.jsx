import { useFormState } from 'react-hook-form';
import { saveMe } from '@/hooks/useMe';
import { useSubmit } from '@/hooks/useSubmit';
import { ProfileFields } from '../profile/ProfileFields';
import { Text } from '../ui/Text';
import { SaveStepButton } from './SaveStepButton';
import { StepFrame } from './StepFrame';

export function ProfileStep({ form, onDone }) {
	const submission = useSubmit(form, saveMe, onDone);
	const { errors } = useFormState({ control: form.control });
	const footer = (
		<>
			{/* A phone scrolls only to a text field's error, so a list's may be out of sight. */}
			{Object.keys(errors).length > 0 && (
				<Text variant="secondary" className="text-center">
					Corrige lo marcado en rojo para seguir.
				</Text>
			)}
			<SaveStepButton label="Continuar" submission={submission} />
		</>
	);
	return (
		<StepFrame
			number={1}
			title="Tu consultorio"
			lead="Con esto se presenta tu asistente."
			footer={footer}
		>
			<ProfileFields form={form} />
		</StepFrame>
	);
}
