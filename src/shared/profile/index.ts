export { createBlankDependent, createBlankProfile } from './defaults';
export { isAscendant, isSpouseAscendant, type Relation, RELATIONS } from './relation';
export {
  type Dependent,
  dependentSchema,
  type Exclusion,
  type Profile,
  type ProfileRecord,
  profileSchema,
} from './schema';
