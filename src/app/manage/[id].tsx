export { ManageProfileSheet as default } from '@/pages/profiles';
