import type { ReactNode } from 'react';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { CONTROL_HEIGHT, RADIUS, SPACE } from './theme';
import { createThemedStyles } from './theme-context';
import { Touchable } from './touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  danger: 'danger',
  link: 'accent',
} as const;

type ButtonProps = { label: string; onPress(): void; variant?: keyof typeof CONTENT_COLORS; icon?: IconName };

export function Button({ label, onPress, variant = 'primary', icon }: ButtonProps): ReactNode {
  const styles = useStyles();
  const isLink = variant === 'link';
  return (
    <Touchable onPress={onPress} style={[styles.button, !isLink && styles.filled, styles[variant]]}>
      {icon && <Icon name={icon} color={CONTENT_COLORS[variant]} size={18} />}
      <Text variant={isLink ? 'hintStrong' : 'label'} color={CONTENT_COLORS[variant]} isCentered={!isLink}>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = { label: string; icon: IconName; onPress(): void };

export function IconButton({ label, icon, onPress }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().iconButton}>
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, borderRadius: RADIUS.control },
  filled: { minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.accentSurface },
  danger: { backgroundColor: colors.dangerSurface },
  link: { justifyContent: 'flex-start' },
  iconButton: { alignItems: 'center', borderRadius: RADIUS.control },
}));
