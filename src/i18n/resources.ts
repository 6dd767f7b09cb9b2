import auth from '@/i18n/en/auth.json';
import chart from '@/i18n/en/chart.json';
import common from '@/i18n/en/common.json';
import community from '@/i18n/en/community.json';
import credits from '@/i18n/en/credits.json';
import errors from '@/i18n/en/errors.json';
import favourites from '@/i18n/en/favourites.json';
import guides from '@/i18n/en/guides.json';
import legal from '@/i18n/en/legal.json';
import map from '@/i18n/en/map.json';
import media from '@/i18n/en/media.json';
import moderation from '@/i18n/en/moderation.json';
import nearby from '@/i18n/en/nearby.json';
import notice from '@/i18n/en/notice.json';
import placeDetail from '@/i18n/en/placeDetail.json';
import placeForm from '@/i18n/en/placeForm.json';
import places from '@/i18n/en/places.json';
import profile from '@/i18n/en/profile.json';
import reports from '@/i18n/en/reports.json';
import reviews from '@/i18n/en/reviews.json';
import savedAreas from '@/i18n/en/savedAreas.json';
import settings from '@/i18n/en/settings.json';
import statistics from '@/i18n/en/statistics.json';
import sync from '@/i18n/en/sync.json';
import tides from '@/i18n/en/tides.json';
import weather from '@/i18n/en/weather.json';

/** English strings, one namespace per feature. Translation keys are typed from this object. */
export const englishResources = {
  auth,
  chart,
  common,
  community,
  credits,
  errors,
  favourites,
  guides,
  legal,
  map,
  media,
  moderation,
  nearby,
  notice,
  placeDetail,
  placeForm,
  places,
  profile,
  reports,
  reviews,
  savedAreas,
  settings,
  statistics,
  sync,
  tides,
  weather,
};
