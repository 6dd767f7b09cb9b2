export { PlaceHistoryScreen as default } from '@/place-form/screens/PlaceHistoryScreen';
