import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './layout';
import { CENTERED_COLUMN, SPACE } from './theme';

/** Holds the main action below the scrolling content. */
export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap="md" style={styles.bar}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { ...CENTERED_COLUMN, padding: SPACE.lg, paddingTop: SPACE.md } });
