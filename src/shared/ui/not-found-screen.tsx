import type { ReactNode } from 'react';

import { useMessages } from '@/shared/i18n';

import { Button } from './button';
import { goToProfiles } from './navigation';
import { Screen } from './screen';
import { ScrollBody } from './scroll-body';
import { StatusMessage } from './status-message';

export function NotFoundScreen({ title, body }: { title: string; body: string }): ReactNode {
  const { common } = useMessages();
  return (
    <Screen>
      <ScrollBody>
        <StatusMessage title={title} body={body}>
          <Button label={common.goToProfiles} onPress={goToProfiles} />
        </StatusMessage>
      </ScrollBody>
    </Screen>
  );
}
