export { AccountPage as default } from '@/pages/calculator';
