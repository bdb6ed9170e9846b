import type { Day } from '@/shared/calendar';

/** The first increase of a part after the reference date, with the entries unchanged. */
export type NextPoint =
  | { kind: 'scheduled'; on: Day; points: number }
  | { kind: 'maximum' | 'dateNeeded' | 'ownsHome' | 'futureOwner' | 'noAccount' | 'householdChange' };
