export { Agenda as default } from '@/components/agenda/Agenda';
