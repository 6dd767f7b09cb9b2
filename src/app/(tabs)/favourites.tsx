export { FavouritesScreen as default } from '@/favourites/screens/FavouritesScreen';
