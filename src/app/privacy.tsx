export { PrivacyScreen as default } from '@/profile/screens/LegalScreens';
