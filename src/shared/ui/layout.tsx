import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from './theme';
import { createThemedStyles } from './theme-context';

type StackProps = ViewProps & {
  gap?: keyof typeof SPACE;
  /** Takes the parent's remaining space. */
  isFlexible?: boolean;
};

type RowProps = StackProps & { align?: 'center' | 'top' | 'baseline'; isSpread?: boolean; canWrap?: boolean };

export function Column({ gap = 'sm', isFlexible, style, ...props }: StackProps): ReactNode {
  return <View style={[styles[gap], isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({ align = 'center', isSpread, canWrap, style, ...props }: RowProps): ReactNode {
  return (
    <Column
      style={[styles.row, styles[align], isSpread && styles.spread, canWrap && styles.wrap, style]}
      {...props}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={useDividerStyles().divider} />;
}

const styles = StyleSheet.create({
  xs: { gap: SPACE.xs },
  sm: { gap: SPACE.sm },
  md: { gap: SPACE.md },
  lg: { gap: SPACE.lg },
  xl: { gap: SPACE.xl },
  xxl: { gap: SPACE.xxl },
  flexible: { flex: 1 },
  row: { flexDirection: 'row', maxWidth: '100%' },
  center: { alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  baseline: { alignItems: 'baseline' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});

const useDividerStyles = createThemedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
