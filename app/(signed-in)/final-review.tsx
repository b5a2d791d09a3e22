export { FinalReviewScreen as default } from '@/components/review/FinalReviewScreen';
