import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ReferenceDateBadge, TotalPoints } from '@/features/score-summary';
import { useToday } from '@/features/today';
import { useMessages } from '@/shared/i18n';
import { CENTERED_COLUMN, Row, ScreenHeader, SPACE, Touchable } from '@/shared/ui';

import { useCalculation, useCalculatorActions } from '../calculator-context';

export function CalculatorHeader(): ReactNode {
  const { calculator } = useMessages();
  const name = useCalculation((state) => state.profile.name);
  const score = useCalculation((state) => state.score);
  const referenceDate = useCalculation((state) => state.referenceDate);
  const { openRoute } = useCalculatorActions();
  const today = useToday();
  return (
    <>
      <ScreenHeader title={name} hasMenu />
      <Row isSpread canWrap gap="xs" style={styles.summary}>
        <TotalPoints score={score} testID="total" />
        <Touchable
          testID="reference-chip"
          accessibilityHint={calculator.reference.change}
          onPress={() => openRoute('reference-date')}
          style={styles.chip}
        >
          <ReferenceDateBadge referenceDate={referenceDate} today={today} isControl />
        </Touchable>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { ...CENTERED_COLUMN, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
  chip: { maxWidth: '100%' },
});
