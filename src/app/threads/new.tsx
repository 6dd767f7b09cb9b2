export { NewThreadScreen as default } from '@/community/screens/NewThreadScreen';
