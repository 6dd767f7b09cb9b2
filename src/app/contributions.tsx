export { ContributionsScreen as default } from '@/profile/screens/ContributionsScreen';
