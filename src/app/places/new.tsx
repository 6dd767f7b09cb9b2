export { AddPlaceScreen as default } from '@/place-form/screens/AddPlaceScreen';
