export { ProfilesPage as default } from '@/pages/profiles';
