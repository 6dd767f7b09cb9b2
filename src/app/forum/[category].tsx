export { CategoryScreen as default } from '@/community/screens/CategoryScreen';
