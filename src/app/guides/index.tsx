export { GuideListScreen as default } from '@/guides/screens/GuideListScreen';
