export { ModerationScreen as default } from '@/moderation/screens/ModerationScreen';
