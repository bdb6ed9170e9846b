export { type Calculation, getCalculation } from './calculation';
export { MAX_DEPENDENT_COUNT, MAX_NAME_LENGTH, MAX_PROFILE_COUNT } from './limits';
export { loadProfiles } from './load-profiles';
export type { NameError } from './names';
export type { ProfileEditor } from './profile-editor';
export { createProfileManager, type ProfileManager } from './profile-manager';
export { findRecord } from './profiles-store';
export {
  useHasProfile,
  ProfilesContext,
  useProfileManager,
  useProfileRecord,
  useProfiles,
} from './profiles-context';
