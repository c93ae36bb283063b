import { Chip } from '../ui/Chip';

const STATUSES = {
	booked: { label: 'Agendada', tone: 'accent' },
	confirmed: { label: 'Confirmada', tone: 'success' },
	moved: { label: 'Movida', tone: 'warning' },
	cancelled: { label: 'Cancelada', tone: 'danger' },
	completed: { label: 'Asistió', tone: 'neutral' },
	no_show: { label: 'No asistió', tone: 'danger' },
};

export const StatusChip = ({ status }) => <Chip {...STATUSES[status]} />;
