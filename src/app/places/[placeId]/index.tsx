export { PlaceDetailScreen as default } from '@/place-detail/screens/PlaceDetailScreen';
