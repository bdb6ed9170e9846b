import type { Dependent, Profile } from './schema';

export function createBlankProfile(identity: Pick<Profile, 'id' | 'name' | 'createdAt'>): Profile {
  return {
    ...identity,
    updatedAt: identity.createdAt,
    birthDate: null,
    isMarried: false,
    marriageRegDate: null,
    wasMarriedBefore: false,
    firstMarriageRegDate: null,
    ownsHomeNow: false,
    everOwnedHome: false,
    lastDisposalDate: null,
    spouseOwnsHomeNow: false,
    spouseEverOwnedHome: false,
    spouseLastDisposalDate: null,
    relativeOwnsHomeNow: false,
    isHouseholdHead: null,
    accountOpenDate: null,
    spouseAccountOpenDate: null,
    referenceDate: null,
    cachedTotal: 0,
  };
}

export function createBlankDependent(
  identity: Pick<Dependent, 'id' | 'profileId' | 'relation' | 'sortOrder'>,
): Dependent {
  return {
    ...identity,
    birthDate: null,
    sameRegisterSince: null,
    isMarried: false,
    ownsHome: false,
    spouseOwnsHome: null,
    childParentsDeceased: false,
    exclusion: null,
  };
}
