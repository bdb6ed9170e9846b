import { isAscendant, type Relation } from './relation';

export const RESIDENCE_EXCLUSIONS = ['livesElsewhere', 'otherRegister'] as const;
export const RARE_EXCLUSIONS = [
  'foreignNational',
  'longStayAbroad',
  'careFacility',
  'spouseNotHead',
] as const;
export const EXCLUSIONS = [...RESIDENCE_EXCLUSIONS, ...RARE_EXCLUSIONS] as const;

/** A circumstance that stops a row from counting as a dependent. */
export type Exclusion = (typeof EXCLUSIONS)[number];

export function canApplyExclusion(exclusion: Exclusion | null, relation: Relation): boolean {
  return isAscendant(relation) || (exclusion !== 'careFacility' && exclusion !== 'spouseNotHead');
}
