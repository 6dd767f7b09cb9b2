export { SavedAreasScreen as default } from '@/saved-areas/screens/SavedAreasScreen';
