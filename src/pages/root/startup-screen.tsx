import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { useMessages } from '@/shared/i18n';
import { Button, createThemedStyles, ScrollBody, StatusMessage, useColors } from '@/shared/ui';

export function LoadingScreen(): ReactNode {
  const { common } = useMessages();
  const colors = useColors();
  return (
    <View style={useStyles().screen}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={common.loading} />
    </View>
  );
}

/** Rendered in place of the router, so it needs its own SafeAreaProvider. */
export function LoadErrorScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const { common } = useMessages();
  return (
    <SafeAreaProvider>
      <SafeAreaView role="main" style={useStyles().screen}>
        <ScrollBody>
          <StatusMessage title={common.loadFailedTitle} body={common.loadFailedBody}>
            <Button label={common.retry} onPress={onRetry} />
          </StatusMessage>
        </ScrollBody>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
