/** Keys index the `credits` namespace. `url` is the source's own page on its licence or origin. */
export const CREDIT_SECTIONS = [
  {
    key: 'map',
    sources: [
      { key: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
      { key: 'gshhg', url: 'https://www.soest.hawaii.edu/pwessel/gshhg/' },
      { key: 'naturalEarth', url: 'https://www.naturalearthdata.com/about/terms-of-use/' },
      { key: 'blueMarble', url: 'https://visibleearth.nasa.gov/collection/1484/blue-marble' },
      { key: 'etopo', url: 'https://www.ngdc.noaa.gov/mgg/global/etopo5.HTML' },
    ],
  },
  {
    key: 'places',
    sources: [
      { key: 'sailors', url: 'https://opendatacommons.org/licenses/odbl/' },
      { key: 'geoNames', url: 'https://www.geonames.org/about.html' },
      { key: 'worldPortIndex', url: 'https://msi.nga.mil/Publications/WPI' },
      { key: 'timeZones', url: 'https://github.com/evansiroky/timezone-boundary-builder' },
      { key: 'cldr', url: 'https://cldr.unicode.org/' },
    ],
  },
  {
    key: 'weather',
    sources: [
      { key: 'gfs', url: 'https://www.weather.gov/disclaimer' },
      { key: 'ecmwf', url: 'https://www.ecmwf.int/en/forecasts/datasets/open-data' },
      { key: 'coads', url: 'https://icoads.noaa.gov/' },
      { key: 'tides', url: 'https://github.com/openwatersio/tide-database' },
    ],
  },
  {
    key: 'software',
    sources: [
      { key: 'leaflet', url: 'https://leafletjs.com/' },
      { key: 'inter', url: 'https://rsms.me/inter/' },
      { key: 'icons', url: 'https://pictogrammers.com/library/mdi/' },
    ],
  },
] as const;
