export const SENDERS = {
	patient: 'Paciente',
	assistant: 'Asistente',
	professional: 'Tú',
	system: 'Sistema',
};
