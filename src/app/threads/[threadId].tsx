export { ThreadScreen as default } from '@/community/screens/ThreadScreen';
