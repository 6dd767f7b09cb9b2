export { MyPlacesScreen as default } from '@/statistics/screens/MyPlacesScreen';
