import type { ReactNode } from 'react';

import type { OwnershipEffect } from '@/features/score';
import { useMessages } from '@/shared/i18n';
import { Note } from '@/shared/ui';

import { describeOwnershipEffect } from '../describe-dependent';

export function OwnershipNote({ effect }: { effect: OwnershipEffect | null }): ReactNode {
  const messages = useMessages();
  if (effect === null) return null;
  return (
    <Note
      kind={effect.isBlocking ? 'warning' : 'info'}
      icon="home"
      text={describeOwnershipEffect(effect, messages)}
    />
  );
}
