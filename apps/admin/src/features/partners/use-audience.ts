import { formatCount } from '../../format.ts';
import { useUserCountsQuery } from '../availability/queries.ts';

/** Returns the number of users in `countries` as text, such as "12 users"; just "users" until it is known. */
export function useAudience(countries: string[]): string {
  const userCounts = useUserCountsQuery().data;
  if (!userCounts) return 'users';
  return formatCount(
    countries.reduce((total, country) => total + (userCounts.get(country) ?? 0), 0),
    'user',
  );
}
