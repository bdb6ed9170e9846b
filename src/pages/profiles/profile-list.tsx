import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { useProfiles } from '@/features/profiles';
import { useMessages } from '@/shared/i18n';
import type { ProfileRecord } from '@/shared/profile';
import { CardList, Note, SPACE, StatusMessage } from '@/shared/ui';

import { ProfileCard } from './profile-card';

function sortByLastEdit(records: readonly ProfileRecord[]): ProfileRecord[] {
  return records
    .map((record) => ({ record, editTime: Date.parse(record.profile.updatedAt) }))
    .sort((left, right) => right.editTime - left.editTime)
    .map(({ record }) => record);
}

export function ProfileList(): ReactNode {
  const { profiles } = useMessages();
  // The list stays mounted under the calculator, where it must not delay a keystroke.
  const { records, unreadableIds } = useDeferredValue(useProfiles());
  const hasUnreadable = unreadableIds.length > 0;
  return (
    <CardList
      data={sortByLastEdit(records)}
      keyExtractor={({ profile }) => profile.id}
      renderItem={({ item }) => <ProfileCard record={item} />}
      ListHeaderComponent={
        hasUnreadable ? (
          <Note kind="warning" text={profiles.describeUnreadable(unreadableIds.length)} />
        ) : null
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        hasUnreadable ? null : <StatusMessage title={profiles.emptyTitle} body={profiles.emptyBody} />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.lg } });
