import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { RouteContainer } from './route-container';
import { createThemedStyles } from './theme-context';

export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <RouteContainer style={styles.screen}>
      <SafeAreaView role="main" style={styles.screen}>
        {children}
      </SafeAreaView>
    </RouteContainer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
