import { api } from './client';

export const fetchReminderSettings = () => api.get('/reminder-settings');
export const saveReminderSettings = (settings) => api.put('/reminder-settings', settings);
