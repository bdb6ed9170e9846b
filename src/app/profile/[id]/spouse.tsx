export { SpouseSheet as default } from '@/pages/calculator';
