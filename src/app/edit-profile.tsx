export { EditProfileScreen as default } from '@/profile/screens/EditProfileScreen';
