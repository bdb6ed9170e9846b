export { EditDependentSheet as default } from '@/pages/calculator';
