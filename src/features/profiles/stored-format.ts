import * as v from 'valibot';

import { dependentSchema, type ProfileRecord, profileSchema } from '@/shared/profile';

const FORMAT_VERSION = 1;
const RECORD_KEY_PREFIX = 'profile:';

export const INDEX_KEY = 'profiles:index';

const storedRecordSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.literal(FORMAT_VERSION),
    profile: profileSchema,
    dependents: v.array(dependentSchema),
  }),
);

export function getRecordKey(profileId: string): string {
  return RECORD_KEY_PREFIX + profileId;
}

export function extractProfileIds(keys: readonly string[]): string[] {
  return keys
    .filter((key) => key.startsWith(RECORD_KEY_PREFIX))
    .map((key) => key.slice(RECORD_KEY_PREFIX.length));
}

export function serializeRecord({ profile, dependents }: ProfileRecord): string {
  return JSON.stringify({ version: FORMAT_VERSION, profile, dependents });
}

/** Returns null if `json` is corrupt, has another format version, or holds a different profile's id. */
export function parseRecord(profileId: string, json: string | null | undefined): ProfileRecord | null {
  const result = v.safeParse(storedRecordSchema, json);
  if (!result.success || result.output.profile.id !== profileId) return null;
  const { profile, dependents } = result.output;
  return { profile, dependents: dependents.sort((left, right) => left.sortOrder - right.sortOrder) };
}
