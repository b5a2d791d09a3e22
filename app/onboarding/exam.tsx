export { ExamSetupScreen as default } from '@/components/onboarding/ExamSetupScreen';
