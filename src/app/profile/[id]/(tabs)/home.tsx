export { HomePage as default } from '@/pages/calculator';
