import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { DEPENDENTS_TABLE } from '@/features/score';
import { useMessages } from '@/shared/i18n';
import { Button, Card, CardList, Column, Fact, Note, SPACE, Text } from '@/shared/ui';

import { useCalculation, useCalculatorActions } from '../calculator-context';
import { NextPointCard } from '../summary/next-point-card';
import { OfficialBand, PointsCard } from '../summary/points-card';
import { DependentCard, PersonCard } from './person-card';

function ListHeader(): ReactNode {
  const { calculator, dependents } = useMessages();
  const { points, count, band, spouse, rows } = useCalculation((state) => state.score.dependents);
  const { openRoute } = useCalculatorActions();
  return (
    <Column gap="md" style={rows.length > 0 && styles.headerAboveRows}>
      <PointsCard
        title={calculator.parts.dependents}
        points={points}
        maxPoints={DEPENDENTS_TABLE.maxPoints}
        tone="hero"
        testID="dependent-points"
      >
        <Fact
          testID="dependent-count"
          label={dependents.countLabel}
          value={dependents.formatHeadcount(count)}
        />
        {band.max === null && <OfficialBand text={calculator.formatOfficialDependentBand(band)} />}
      </PointsCard>
      {spouse === null && rows.length === 0 && (
        <Card gap="xs">
          <Text variant="heading">{dependents.describeEmpty(points)}</Text>
          <Text variant="hint" color="textMuted">
            {dependents.emptyBody}
          </Text>
        </Card>
      )}
      <Button
        variant="secondary"
        icon="add"
        label={dependents.add}
        onPress={() => openRoute('add-dependent')}
      />
      {spouse !== null && (
        <PersonCard
          title={dependents.relations.spouse}
          assessment={spouse}
          onEdit={() => openRoute('spouse')}
        />
      )}
    </Column>
  );
}

function ListFooter(): ReactNode {
  const { dependents } = useMessages();
  const nextPoint = useCalculation((state) => state.score.dependents.nextPoint);
  const referenceDate = useCalculation((state) => state.referenceDate);
  return (
    <Column gap="lg" style={styles.footer}>
      <Note kind="info" text={dependents.neverCounted} />
      <NextPointCard nextPoint={nextPoint} referenceDate={referenceDate} />
    </Column>
  );
}

export function DependentsPage(): ReactNode {
  // Rows are usually edited in a sheet above this list, where they must not delay a keystroke.
  const rows = useDeferredValue(useCalculation((state) => state.score.dependents.rows));
  return (
    <CardList
      data={rows}
      keyExtractor={({ dependent }) => dependent.id}
      renderItem={({ item }) => <DependentCard row={item} />}
      ListHeaderComponent={ListHeader}
      ListFooterComponent={ListFooter}
    />
  );
}

const styles = StyleSheet.create({
  headerAboveRows: { paddingBottom: SPACE.md },
  footer: { paddingTop: SPACE.lg },
});
