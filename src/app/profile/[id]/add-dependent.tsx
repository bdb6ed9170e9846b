export { AddDependentSheet as default } from '@/pages/calculator';
