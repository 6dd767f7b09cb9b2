export { DeleteAccountScreen as default } from '@/profile/screens/DeleteAccountScreen';
