export { DependentsPage as default } from '@/pages/calculator';
