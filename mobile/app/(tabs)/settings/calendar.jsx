export { CalendarSettings as default } from '@/components/settings/CalendarSettings';
