export { AppRoot } from './app-root';
export { STACK_SETTINGS, RootLayout } from './root-layout';
export { startApp } from './start-app';
