import type { ReactNode, Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { CENTERED_COLUMN, SPACE } from './theme';

export function ScrollBody(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      // react-native-web treats any scroll as a drag, which would blur a field scrolled into view.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      // Lets a browser's keyboard scroll a page that has no controls.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CENTERED_COLUMN, flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg },
});
