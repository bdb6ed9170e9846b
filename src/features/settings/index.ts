export { SettingsContext, useDeviceLanguage, useLanguage, useSettings } from './settings-context';
export { createSettingsStore, loadSettings, type SettingsStore } from './settings-store';
