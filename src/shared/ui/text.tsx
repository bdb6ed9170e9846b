import type { ReactNode } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, TYPOGRAPHY } from './theme';
import { useColors } from './theme-context';

type TextProps = NativeTextProps & {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      style={[styles.base, styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 }): ReactNode {
  return <Text role="heading" aria-level={level} variant="heading" {...props} />;
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  base: { flexShrink: 1, maxWidth: '100%', ...Platform.select({ web: { wordBreak: 'keep-all' } }) },
  centered: { textAlign: 'center' },
});
