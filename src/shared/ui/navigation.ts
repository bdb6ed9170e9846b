import { router } from 'expo-router';

/** Every stack has an anchor route, so there is always a previous screen, even after a deep link. */
export function goBack(): void {
  router.back();
}

export function goToProfiles(): void {
  router.dismissTo('/');
}

/** Sheets are routes, so that the system's Back closes them first. */
export const SHEET_SCREEN_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;
