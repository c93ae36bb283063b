export { Patients as default } from '@/components/patients/Patients';
