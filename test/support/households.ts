import {
  createBlankDependent,
  createBlankProfile,
  type Dependent,
  type Profile,
  type ProfileRecord,
} from '@/shared/profile';

/** Like `Partial`, but accepts plain strings for days. */
type Overrides<Shape> = { [Key in keyof Shape]?: Shape[Key] | string };

export type HouseholdOverrides = { profile?: Overrides<Profile>; dependents?: Overrides<Dependent>[] };

/** Builds a complete record from the entries that differ from the defaults. */
export function createRecord({ profile = {}, dependents = [] }: HouseholdOverrides = {}): ProfileRecord {
  const id = profile.id ?? 'p1';
  return {
    profile: {
      ...createBlankProfile({ id, name: id, createdAt: '2026-10-01T03:00:00.000Z' }),
      ...profile,
    } as Profile,
    dependents: dependents.map(
      (dependent, index) =>
        ({
          ...createBlankDependent({
            id: `d${index + 1}`,
            profileId: id,
            relation: 'child',
            sortOrder: index,
          }),
          ...dependent,
        }) as Dependent,
    ),
  };
}

/** Returns the storage contents of a device that holds `records` and has accepted the notice. */
export function createStorageEntries(records: readonly ProfileRecord[]): Record<string, string> {
  return {
    settings: JSON.stringify({ disclaimerAccepted: true, rulesVersion: '2026-11-24' }),
    'profiles:index': JSON.stringify(records.map(({ profile }) => profile.id)),
    ...Object.fromEntries(
      records.map((record) => [`profile:${record.profile.id}`, JSON.stringify({ version: 1, ...record })]),
    ),
  };
}
