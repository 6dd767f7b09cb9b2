export { MapScreen as default } from '@/map/screens/MapScreen';
