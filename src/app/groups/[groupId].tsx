export { GroupScreen as default } from '@/community/screens/GroupScreen';
