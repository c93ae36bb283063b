export { SubscriptionSettings as default } from '@/components/settings/SubscriptionSettings';
