import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import { Activity, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useMessages } from '@/shared/i18n';
import { BAR_MAX_FONT_SCALE, Divider, HiddenWithKeyboard, Screen, SPACE, Text } from '@/shared/ui';

import { CalculatorHeader } from './calculator-header';
import { TAB_NAMES, TabBar } from './tab-bar';

/** Removes an unselected tab from layout, focus order and urgent rendering, and preserves its state. */
function TabScene({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  return <Activity mode={isSelected ? 'visible' : 'hidden'}>{children}</Activity>;
}

export function TabsLayout(): ReactNode {
  const { calculator } = useMessages();

  return (
    <Screen>
      <CalculatorHeader />
      <Tabs
        backBehavior="none"
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      >
        {TAB_NAMES.map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
      <HiddenWithKeyboard>
        <Divider />
        <Text
          variant="caption"
          color="textMuted"
          isCentered
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.footer}
        >
          {calculator.footer}
        </Text>
      </HiddenWithKeyboard>
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { flexShrink: 0, padding: SPACE.sm } });
