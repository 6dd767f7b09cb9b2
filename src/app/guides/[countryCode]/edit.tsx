export { GuideEditScreen as default } from '@/guides/screens/GuideEditScreen';
