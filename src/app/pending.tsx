export { PendingScreen as default } from '@/sync/screens/PendingScreen';
