// Stored entries are sent at launch, before the screens that wrote them have been imported.
import '@/community/writes';
import '@/favourites/writes';
import '@/media/writes';
import '@/places/writes';
import '@/reports/writes';
import '@/reviews/writes';
