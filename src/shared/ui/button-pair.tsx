import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './layout';

/** Two buttons side by side, stacked when their labels do not fit. */
export function ButtonPair({ secondary, primary }: { secondary: ReactNode; primary: ReactNode }): ReactNode {
  return (
    <Row canWrap>
      <View style={styles.slot}>{secondary}</View>
      <View style={styles.slot}>{primary}</View>
    </Row>
  );
}

const styles = StyleSheet.create({ slot: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' } });
