import TIME_ZONES from './timeZones.json';

const MAX_RESULT_COUNT = 20;
const COMMON_TIME_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Los_Angeles',
  'Europe/London',
];

/** "New York" for "America/New_York". */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Without `searchText`, returns `preferredTimeZones` and a few common ones. */
export function searchTimeZones(searchText: string, preferredTimeZones: string[]): string[] {
  const query = searchText.trim().toLowerCase().replaceAll(' ', '_');
  const candidates = new Set([
    ...preferredTimeZones,
    ...(query === '' ? COMMON_TIME_ZONES : TIME_ZONES),
  ]);
  return [...candidates]
    .filter((timeZone) => timeZone.toLowerCase().includes(query))
    .slice(0, MAX_RESULT_COUNT);
}
