export { BlockedMembersScreen as default } from '@/profile/screens/BlockedMembersScreen';
