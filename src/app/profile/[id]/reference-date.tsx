export { ReferenceDateSheet as default } from '@/pages/calculator';
