export { CreditHistoryScreen as default } from '@/components/credit-history/CreditHistoryScreen';
