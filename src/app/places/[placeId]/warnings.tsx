export { WarningsScreen as default } from '@/media/screens/WarningsScreen';
