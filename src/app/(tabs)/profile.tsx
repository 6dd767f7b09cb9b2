export { ProfileScreen as default } from '@/profile/screens/ProfileScreen';
