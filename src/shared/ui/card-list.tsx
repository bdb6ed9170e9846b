import type { ReactNode } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { CENTERED_COLUMN, SPACE } from './theme';

function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

/** A virtualized list of cards. It mounts one viewport beyond each edge. */
export function CardList<Item>(props: FlatListProps<Item>): ReactNode {
  return (
    <FlatList
      initialNumToRender={6}
      windowSize={3}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CENTERED_COLUMN, flexGrow: 1, padding: SPACE.lg },
  separator: { height: SPACE.md },
});
