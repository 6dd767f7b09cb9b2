export { CreditsScreen as default } from '@/credits/screens/CreditsScreen';
