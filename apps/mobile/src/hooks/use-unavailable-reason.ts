import { describeUnavailableSubject, findUnavailableSubject, type AvailabilitySubject } from '@tramo/domain';
import { useAvailability } from './use-availability';

/** Explains the first of `subjects` that is not offered. Null while the rules load: the server enforces them. */
export function useUnavailableReason(subjects: AvailabilitySubject[]): string | null {
  const { data } = useAvailability();
  const unavailable = data && findUnavailableSubject(data.config, subjects, data.market);
  return unavailable ? describeUnavailableSubject(unavailable, data.market) : null;
}
