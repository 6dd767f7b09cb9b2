export { MergeScreen as default } from '@/moderation/screens/MergeScreen';
