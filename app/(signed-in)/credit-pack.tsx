export { CreditPackScreen as default } from '@/components/credit-pack/CreditPackScreen';
