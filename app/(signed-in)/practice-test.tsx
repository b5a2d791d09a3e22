export { PracticeTestScreen as default } from '@/components/practice-test/PracticeTestScreen';
