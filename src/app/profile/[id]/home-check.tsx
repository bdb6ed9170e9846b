export { HomeCheckSheet as default } from '@/pages/calculator';
