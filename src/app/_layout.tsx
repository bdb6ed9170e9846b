export { RootLayout as default, STACK_SETTINGS as unstable_settings } from '@/pages/root';
