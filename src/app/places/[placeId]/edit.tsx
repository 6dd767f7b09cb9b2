export { EditPlaceScreen as default } from '@/place-form/screens/EditPlaceScreen';
