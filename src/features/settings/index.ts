export { useDeviceLanguage } from './device-language';
export { SettingsContext, useLanguage, useSettings } from './settings-context';
export { createSettingsStore, loadSettings, type SettingsStore } from './settings-store';
