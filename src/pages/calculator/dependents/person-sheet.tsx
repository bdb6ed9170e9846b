import { type ReactNode, useState } from 'react';

import type { Assessment } from '@/features/score';
import { useMessages } from '@/shared/i18n';
import {
  BAR_MAX_FONT_SCALE,
  Button,
  ButtonPair,
  DeleteConfirmationSheet,
  goBack,
  HiddenWithKeyboard,
  Sheet,
} from '@/shared/ui';

import { VerdictSummary } from './verdict-summary';

type PersonSheetProps = {
  title: string;
  assessment: Assessment;
  deletionEffect: string;
  onDelete(): void;
  children: ReactNode;
};

/** A person's form, with the live verdict pinned below it. Edits are saved as they are made. */
export function PersonSheet({
  title,
  assessment,
  deletionEffect,
  onDelete,
  children,
}: PersonSheetProps): ReactNode {
  const { common, dependents } = useMessages();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  if (isConfirmingDeletion) {
    return (
      <DeleteConfirmationSheet
        title={dependents.deleteTitle}
        body={deletionEffect}
        onDelete={onDelete}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    );
  }
  const footer = (
    <>
      <VerdictSummary assessment={assessment} maxFontScale={BAR_MAX_FONT_SCALE} />
      <HiddenWithKeyboard>
        <ButtonPair
          secondary={
            <Button variant="danger" label={common.delete} onPress={() => setIsConfirmingDeletion(true)} />
          }
          primary={<Button label={common.done} onPress={goBack} />}
        />
      </HiddenWithKeyboard>
    </>
  );
  return (
    <Sheet title={title} isFullHeight footer={footer}>
      {children}
    </Sheet>
  );
}
