export { ContactScreen as default } from '@/profile/screens/LegalScreens';
