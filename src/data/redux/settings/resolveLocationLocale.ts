import lookUpTimeZone from '@photostructure/tz-lookup';
import moment from 'moment';
import 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import type {Coordinates} from 'services/geolocation';
import type {LocationLocale} from './slice';

// moment lists every country that shares a zone's rules, alphabetically. For these zones the first
// is not the zone's own country, which comes from `zone.tab` of the IANA time zone database.
const REGION_BY_TIME_ZONE: Record<string, string | undefined> = {
  'Africa/Abidjan': 'CI',
  'Africa/Johannesburg': 'ZA',
  'Africa/Lagos': 'NG',
  'Africa/Maputo': 'MZ',
  'Africa/Nairobi': 'KE',
  'America/Panama': 'PA',
  'America/Phoenix': 'US',
  'America/Puerto_Rico': 'PR',
  'America/Toronto': 'CA',
  'Asia/Bangkok': 'TH',
  'Asia/Kuching': 'MY',
  'Asia/Qatar': 'QA',
  'Asia/Riyadh': 'SA',
  'Asia/Singapore': 'SG',
  'Asia/Tokyo': 'JP',
  'Asia/Yangon': 'MM',
  'Europe/Belgrade': 'RS',
  'Europe/Helsinki': 'FI',
  'Europe/Simferopol': 'UA',
  'Pacific/Auckland': 'NZ',
  'Pacific/Guadalcanal': 'SB',
  'Pacific/Port_Moresby': 'PG',
};

/** Uses bundled data only, because a geocoder would send the position to a third party. */
export function resolveLocationLocale(
  {latitude, longitude}: Coordinates,
  fallback: LocationLocale,
): LocationLocale {
  const timeZone = lookUpTimeZone(latitude, longitude);
  const region =
    REGION_BY_TIME_ZONE[timeZone] ?? moment.tz.zone(timeZone)?.countries()[0];
  // The open sea has no country.
  return region
    ? {timeZone, region}
    : {timeZone: fallback.timeZone, region: fallback.region};
}
