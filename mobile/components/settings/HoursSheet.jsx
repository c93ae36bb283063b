import { availabilitySchema } from '#schemas/availability';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { amountOptions } from '@/lib/words';
import { AvailabilityFields } from '../availability/AvailabilityFields';
import { Card } from '../ui/Card';
import { FormSheet } from '../ui/FormSheet';
import { SelectField } from '../ui/SelectField';

const NOTICE_HOURS = [0, 1, 2, 3, 4, 6, 12, 24, 48, 72, 168];
const HORIZON_DAYS = [7, 14, 21, 30, 45, 60, 90, 180, 365];

export function HoursSheet({ saved, save, onClose }) {
	const form = useSchemaForm(availabilitySchema, saved);
	return (
		<FormSheet title="Horarios" form={form} save={save} onClose={onClose}>
			<AvailabilityFields form={form}>
				<Card className="gap-4">
					<SelectField
						form={form}
						name="minNoticeHours"
						label="Anticipación mínima"
						hint="Nadie agenda con menos tiempo."
						options={amountOptions([...NOTICE_HOURS, saved.minNoticeHours], 'hora')}
					/>
					<SelectField
						form={form}
						name="horizonDays"
						label="Agenda abierta"
						hint="Hasta cuántos días adelante se puede agendar."
						options={amountOptions([...HORIZON_DAYS, saved.horizonDays], 'día')}
					/>
				</Card>
			</AvailabilityFields>
		</FormSheet>
	);
}
