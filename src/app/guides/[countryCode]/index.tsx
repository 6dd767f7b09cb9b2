export { GuideScreen as default } from '@/guides/screens/GuideScreen';
