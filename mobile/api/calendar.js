import { api } from './client';

export const authorizeCalendar = (returnTo) => api.post('/calendar/authorize', { returnTo });
export const connectCalendar = ({ code, state }) => api.post('/calendar/connect', { code, state });
