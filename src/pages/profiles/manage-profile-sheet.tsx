import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { MAX_PROFILE_COUNT, useProfileManager, useProfileRecord } from '@/features/profiles';
import { useMessages } from '@/shared/i18n';
import { CloseRoute, Column, DeleteConfirmationSheet, goBack, MenuItem, Note, Sheet } from '@/shared/ui';

import { RenameSheet } from './rename-sheet';

export function ManageProfileSheet(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { common, profiles } = useMessages();
  const manager = useProfileManager();
  const profile = useProfileRecord(id)?.profile;
  const [step, setStep] = useState<'actions' | 'duplicateRefused' | 'rename' | 'delete'>('actions');

  function duplicateProfile(): void {
    if (manager.duplicateProfile(id) === null) setStep('duplicateRefused');
    else goBack();
  }

  if (profile === undefined) return <CloseRoute />;
  if (step === 'rename') return <RenameSheet profile={profile} />;
  if (step === 'delete') {
    return (
      <DeleteConfirmationSheet
        title={profiles.deleteTitle}
        body={profiles.describeDeletion(profile.name)}
        onDelete={() => manager.deleteProfile(id)}
        onCancel={goBack}
      />
    );
  }
  return (
    <Sheet title={profile.name}>
      <Column>
        <MenuItem icon="edit" label={profiles.rename} onPress={() => setStep('rename')} />
        <MenuItem icon="duplicate" label={profiles.duplicate} onPress={duplicateProfile} />
        {step === 'duplicateRefused' && (
          <Note kind="error" text={profiles.describeLimit(MAX_PROFILE_COUNT)} />
        )}
        <MenuItem icon="delete" label={common.delete} isDestructive onPress={() => setStep('delete')} />
      </Column>
    </Sheet>
  );
}
