export { ManageProfileSheet } from './manage-profile-sheet';
export { ProfilesPage } from './profiles-page';
