import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCalculation } from '@/features/profiles';
import { ReferenceDateBadge, TotalPoints } from '@/features/score-summary';
import { useToday } from '@/features/today';
import { useMessages } from '@/shared/i18n';
import type { ProfileRecord } from '@/shared/profile';
import { Card, IconButton, Row, SPACE, Text, Touchable } from '@/shared/ui';

export function ProfileCard({ record }: { record: ProfileRecord }): ReactNode {
  const { profiles } = useMessages();
  const today = useToday();
  const { profile, score, referenceDate } = getCalculation(record, today);
  const openActions = (): void => router.navigate(`/manage/${profile.id}`);
  return (
    <View>
      <Touchable
        testID="profile-card"
        onPress={() => router.navigate(`/profile/${profile.id}/home`)}
        onLongPress={openActions}
      >
        <Card gap="md">
          <View style={styles.title}>
            <Text variant="heading">{profile.name}</Text>
            <Text variant="caption" color="textMuted">
              {profiles.describeLastEdit(new Date(profile.updatedAt))}
            </Text>
          </View>
          <Row isSpread canWrap>
            <TotalPoints score={score} testID="profile-total" />
            <ReferenceDateBadge referenceDate={referenceDate} today={today} />
          </Row>
        </Card>
      </Touchable>
      <View style={styles.actionsButton}>
        <IconButton label={profiles.describeActions(profile.name)} icon="more" onPress={openActions} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingRight: SPACE.xxl },
  actionsButton: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
});
