import { type ReactNode, useState } from 'react';

import { MAX_NAME_LENGTH, type NameError, useProfileManager } from '@/features/profiles';
import { useMessages } from '@/shared/i18n';
import type { Profile } from '@/shared/profile';
import { Button, ButtonPair, goBack, Sheet, TextField } from '@/shared/ui';

/** Validates only on save: `maxLength`, or rewriting the text, would break Hangul composition. */
export function RenameSheet({ profile }: { profile: Profile }): ReactNode {
  const { common, profiles } = useMessages();
  const manager = useProfileManager();
  const [text, setText] = useState(profile.name);
  const [error, setError] = useState<NameError | null>(null);
  const errorTexts = { empty: profiles.nameEmpty, tooLong: profiles.describeNameLimit(MAX_NAME_LENGTH) };

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  function saveName(): void {
    const nameError = manager.renameProfile(profile.id, text);
    setError(nameError);
    if (nameError === null) goBack();
  }

  return (
    <Sheet
      title={profiles.rename}
      footer={
        <ButtonPair
          secondary={<Button variant="secondary" label={common.cancel} onPress={goBack} />}
          primary={<Button label={profiles.save} onPress={saveName} />}
        />
      }
    >
      <TextField
        testID="profile-name"
        label={profiles.nameLabel}
        hint={profiles.nameHint}
        autoFocus
        selectTextOnFocus
        value={text}
        onChangeText={changeText}
        onSubmitEditing={saveName}
        getMessage={() => error && { kind: 'error', text: errorTexts[error] }}
      />
    </Sheet>
  );
}
