export { TabsLayout as default } from '@/pages/calculator';
