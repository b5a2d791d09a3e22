export { NoticesScreen as default } from '@/components/onboarding/NoticesScreen';
