import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useMessages } from '@/shared/i18n';
import { Column, MenuItem, Sheet } from '@/shared/ui';

export function MenuSheet(): ReactNode {
  const { common, rules, about } = useMessages();
  return (
    <Sheet title={common.menu}>
      <Column>
        <MenuItem icon="rules" label={rules.title} onPress={() => router.replace('/rules')} />
        <MenuItem icon="info" label={about.title} onPress={() => router.replace('/about')} />
      </Column>
    </Sheet>
  );
}
