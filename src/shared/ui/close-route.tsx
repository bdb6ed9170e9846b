import { useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';

import { goBack } from './navigation';

/** Rendered by a sheet whose subject does not exist, after a deletion or a stale deep link. */
export function CloseRoute(): ReactNode {
  useFocusEffect(goBack);
  return null;
}
