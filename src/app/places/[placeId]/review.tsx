export { ReviewScreen as default } from '@/reviews/screens/ReviewScreen';
