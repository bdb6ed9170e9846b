import { type Exclusion, isAscendant, type Relation } from '@/shared/profile';

export const RESIDENCE_EXCLUSIONS = ['livesElsewhere', 'otherRegister'] as const;
export const RARE_EXCLUSIONS = [
  'foreignNational',
  'longStayAbroad',
  'careFacility',
  'spouseNotHead',
] as const;

export function canApplyExclusion(exclusion: Exclusion | null, relation: Relation): boolean {
  return isAscendant(relation) || (exclusion !== 'careFacility' && exclusion !== 'spouseNotHead');
}
