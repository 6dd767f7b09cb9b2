export { EditPostScreen as default } from '@/community/screens/EditPostScreen';
