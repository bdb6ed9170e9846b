export { deviceServices } from './device-services';
export type { Clock, Services, Storage } from './services';
