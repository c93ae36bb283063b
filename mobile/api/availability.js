import { api } from './client';

export const fetchAvailability = () => api.get('/availability');
export const saveAvailability = (availability) => api.put('/availability', availability);
export const previewSlots = (availability) => api.post('/availability/preview', availability);
