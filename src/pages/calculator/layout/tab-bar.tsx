import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useMessages } from '@/shared/i18n';
import {
  BAR_MAX_FONT_SCALE,
  CENTERED_COLUMN,
  createThemedStyles,
  Divider,
  SPACE,
  Text,
  Touchable,
} from '@/shared/ui';

import { useCalculation } from '../calculator-context';

export const TAB_NAMES = ['home', 'dependents', 'account'] as const;

type TabProps = {
  name: (typeof TAB_NAMES)[number];
  isSelected: boolean;
  navigation: BottomTabBarProps['navigation'];
};

function Tab({ name, isSelected, navigation }: TabProps): ReactNode {
  const { calculator, formats } = useMessages();
  const points = useCalculation((state) => state.score[name].points);
  const styles = useStyles();

  const color = isSelected ? 'accent' : 'textMuted';
  return (
    <Touchable
      testID={`tab-${name}`}
      role="tab"
      aria-selected={isSelected}
      onPress={() => navigation.navigate(name)}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Text variant={isSelected ? 'label' : 'body'} color={color} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {calculator.tabs[name]}
      </Text>
      <Text variant="hintStrong" color={color} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {formats.formatPoints(points)}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const selectedName = state.routes[state.index]?.name;
  return (
    <View>
      <View role="tablist" style={styles.tabs}>
        {TAB_NAMES.map((name) => (
          <Tab
            key={name}
            name={name}

            isSelected={name === selectedName}
            navigation={navigation}
          />
        ))}
      </View>
      <Divider />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: { ...CENTERED_COLUMN, flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACE.sm },
  tab: {
    flexGrow: 1,
    minWidth: '25%',
    alignItems: 'center',
    padding: SPACE.xs,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.accent },
}));
