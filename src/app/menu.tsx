export { MenuSheet as default } from '@/pages/menu';
