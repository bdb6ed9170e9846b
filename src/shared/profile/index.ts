export { createBlankDependent, createBlankProfile } from './defaults';
export {
  canApplyExclusion,
  type Exclusion,
  EXCLUSIONS,
  RARE_EXCLUSIONS,
  RESIDENCE_EXCLUSIONS,
} from './exclusion';
export { isAscendant, isSpouseAscendant, type Relation, RELATIONS } from './relation';
export { type Dependent, dependentSchema, type Profile, type ProfileRecord, profileSchema } from './schema';
