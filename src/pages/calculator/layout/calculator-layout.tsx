import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useFlushOnUnmount } from '@/features/autosave';
import { useHasProfile } from '@/features/profiles';
import { useMessages } from '@/shared/i18n';
import { NotFoundScreen, SHEET_SCREEN_OPTIONS } from '@/shared/ui';

import { CalculatorProvider } from '../calculator-context';

const SHEET_ROUTES = [
  'reference-date',
  'home-check',
  'sale-preview',
  'add-dependent',
  'spouse',
  'dependent/[dependentId]',
];

/** Keeps the tabs under every sheet after a deep link or a reload. */
export const STACK_SETTINGS = { anchor: '(tabs)' };

export function CalculatorLayout(): ReactNode {
  // Sibling routes do not all receive `id`, so it is read here and passed down by context.
  const { id } = useLocalSearchParams<{ id: string }>();
  const { profiles } = useMessages();
  const hasProfile = useHasProfile(id);
  useFlushOnUnmount();

  if (!hasProfile) return <NotFoundScreen title={profiles.unknownTitle} body={profiles.unknownBody} />;
  return (
    <CalculatorProvider key={id} profileId={id}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {SHEET_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={SHEET_SCREEN_OPTIONS} />
        ))}
      </Stack>
    </CalculatorProvider>
  );
}
