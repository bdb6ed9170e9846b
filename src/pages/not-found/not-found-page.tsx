import type { ReactNode } from 'react';

import { useMessages } from '@/shared/i18n';
import { NotFoundScreen } from '@/shared/ui';

export function NotFoundPage(): ReactNode {
  const { common } = useMessages();
  return <NotFoundScreen title={common.notFoundTitle} body={common.notFoundBody} />;
}
