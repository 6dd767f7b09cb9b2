export { CommunityScreen as default } from '@/community/screens/CommunityScreen';
