import type { ReactNode } from 'react';

import { useMessages } from '@/shared/i18n';

import { Button } from './button';
import { ButtonPair } from './button-pair';
import { Sheet } from './sheet';
import { Text } from './text';

type DeleteConfirmationSheetProps = { title: string; body: string; onDelete(): void; onCancel(): void };

export function DeleteConfirmationSheet({
  title,
  body,
  onDelete,
  onCancel,
}: DeleteConfirmationSheetProps): ReactNode {
  const { common } = useMessages();
  return (
    <Sheet
      title={title}
      footer={
        <ButtonPair
          secondary={<Button variant="secondary" label={common.cancel} onPress={onCancel} />}
          primary={<Button variant="danger" icon="delete" label={common.delete} onPress={onDelete} />}
        />
      }
    >
      <Text>{body}</Text>
    </Sheet>
  );
}
