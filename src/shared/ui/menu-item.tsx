import type { ReactNode } from 'react';

import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

type MenuItemProps = { label: string; icon: IconName; isDestructive?: boolean; onPress(): void };

export function MenuItem({ label, icon, isDestructive, onPress }: MenuItemProps): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Row gap="md">
        <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />
        <Text variant="label" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
