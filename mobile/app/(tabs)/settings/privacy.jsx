export { PrivacySettings as default } from '@/components/settings/PrivacySettings';
