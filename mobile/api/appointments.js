import { api } from './client';

const LARGEST_PAGE = 500;

/** Every appointment of a short range, since a day's rows and the week's dots need them all. */
export async function fetchAppointments(range, cursor) {
	const { items, next } = await api.get('/appointments', { ...range, cursor, limit: LARGEST_PAGE });
	return next ? [...items, ...(await fetchAppointments(range, next))] : items;
}

export const fetchBusyTimes = async (range) => (await api.get('/calendar/busy', range)).items;
export const fetchSlots = async (params) => (await api.get('/slots', params)).items;
export const fetchHistory = (patientId, cursor) => api.get('/appointments', { patientId, cursor });
export const fetchAppointment = (id) => api.get(`/appointments/${id}`);
export const bookAppointment = (booking) => api.post('/appointments', booking);
export const moveAppointment = (id, time) => api.post(`/appointments/${id}/move`, time);
export const cancelAppointment = (id) => api.post(`/appointments/${id}/cancel`);
export const recordOutcome = (id, status) => api.post(`/appointments/${id}/outcome`, { status });
