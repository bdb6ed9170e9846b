export { MenuSheet } from './menu-sheet';
