import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';

import { MAX_PROFILE_COUNT, useProfileManager } from '@/features/profiles';
import { useMessages } from '@/shared/i18n';
import { Button, Note } from '@/shared/ui';

export function NewProfileButton(): ReactNode {
  const { profiles } = useMessages();
  const manager = useProfileManager();
  const [lastResult, setLastResult] = useState<'created' | 'refused' | null>(null);
  useFocusEffect(useCallback(() => setLastResult(null), []));

  function createProfile(): void {
    // A second tap during the screen transition must not create a second profile.
    if (lastResult === 'created') return;
    const profileId = manager.createProfile(profiles.defaultName);
    setLastResult(profileId === null ? 'refused' : 'created');
    if (profileId !== null) router.navigate(`/profile/${profileId}/home`);
  }

  return (
    <>
      {lastResult === 'refused' && <Note kind="error" text={profiles.describeLimit(MAX_PROFILE_COUNT)} />}
      <Button icon="add" label={profiles.create} onPress={createProfile} />
    </>
  );
}
