export { TermsScreen as default } from '@/profile/screens/LegalScreens';
