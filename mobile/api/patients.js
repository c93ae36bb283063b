import { api } from './client';

export const fetchPatients = (params) => api.get('/patients', params);
export const fetchPatient = (id) => api.get(`/patients/${id}`);
export const updatePatient = (id, changes) => api.patch(`/patients/${id}`, changes);
export const fetchPatientExport = (id) => api.get(`/patients/${id}/export`);
export const erasePatient = (id) => api.delete(`/patients/${id}`);
