import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useMessages } from '@/shared/i18n';
import { Button, CENTERED_COLUMN, createThemedStyles, Note, SPACE } from '@/shared/ui';

import { useWriteQueue } from './autosave-provider';

export function SaveErrorBanner(): ReactNode {
  const queue = useWriteQueue();
  const hasFailed = useStore(queue.status, (status) => status.hasFailed);
  const { common } = useMessages();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!hasFailed) return null;
  return (
    <View style={[styles.banner, { paddingBottom: insets.bottom }]}>
      <View style={styles.content}>
        <Note kind="error" text={common.saveFailed} />
        <Button variant="secondary" label={common.retry} onPress={queue.flushWrites} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { backgroundColor: colors.dangerSurface },
  content: {
    ...CENTERED_COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
}));
