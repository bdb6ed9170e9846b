import { type ReactNode, useState } from 'react';

import { HOME_TABLE, previewSale } from '@/features/score';
import { useToday } from '@/features/today';
import type { Day } from '@/shared/calendar';
import { useMessages } from '@/shared/i18n';
import { Button, Card, DateField, goBack, Note, Sheet, Text } from '@/shared/ui';

import { useCalculation } from '../calculator-context';
import { HomePointsCard } from './answer/home-points-card';
import { listNeededDates } from './answer/needed-dates';

function SaleResult({ saleDate }: { saleDate: Day }): ReactNode {
  const messages = useMessages();
  const { salePreview, calculator } = messages;
  const record = useCalculation((state) => state);
  const { on, home } = previewSale(record, saleDate);
  if (listNeededDates(home, messages).length > 0)
    return <Note kind="warning" text={salePreview.dateNeeded} />;
  return (
    <>
      <HomePointsCard
        points={home.points}
        home={home}
        title={salePreview.describeResult(on)}
        testID="preview-points"
      />
      {home.maximumOn !== null && (
        <Note
          kind="info"
          icon="increase"
          text={calculator.nextPoint.describeMaximumDay(home.maximumOn, HOME_TABLE.maxPoints)}
        />
      )}
    </>
  );
}

export function SalePreviewSheet(): ReactNode {
  const { common, salePreview } = useMessages();
  const referenceDate = useCalculation((state) => state.referenceDate);
  const today = useToday();
  const [saleDate, setSaleDate] = useState<Day | null>(null);
  const isBeforeReference = saleDate !== null && saleDate < referenceDate;
  return (
    <Sheet title={salePreview.title} isFullHeight footer={<Button label={common.done} onPress={goBack} />}>
      <Text variant="hint" color="textMuted">
        {salePreview.intro}
      </Text>
      <Card>
        <DateField
          testID="plannedSaleDate"
          label={salePreview.dateLabel}
          hint={salePreview.dateHint}
          autoFocus
          today={today}
          value={saleDate}
          onChange={setSaleDate}
          valueMessage={isBeforeReference ? { kind: 'error', text: salePreview.beforeReference } : null}
        />
      </Card>
      {saleDate !== null && !isBeforeReference && <SaleResult saleDate={saleDate} />}
    </Sheet>
  );
}
