import type { ReactNode } from 'react';

import { ACCOUNT_TABLE, type AccountScore } from '@/features/score';
import { useMessages } from '@/shared/i18n';
import { Button, type CardTone, Divider, Fact, Note, Text } from '@/shared/ui';

import { useCalculatorActions } from '../calculator-context';
import { OfficialBand, PointsCard } from '../summary/points-card';

const TONES: Record<AccountScore['status'], CardTone> = {
  counting: 'hero',
  noAccount: 'plain',
  birthDateNeeded: 'incomplete',
  openDateInvalid: 'incomplete',
};

function AccountBreakdown({ score }: { score: Extract<AccountScore, { status: 'counting' }> }): ReactNode {
  const { account, calculator, formats } = useMessages();
  const uncappedPoints = score.basePoints + score.spouseBonus;
  return (
    <>
      <Fact testID="account-raw" label={account.rawPeriod} value={formats.formatMonths(score.rawMonths)} />
      <Fact
        testID="account-excluded"
        label={account.excludedPeriod}
        value={score.excludedMonths > 0 ? formats.formatMonths(score.excludedMonths) : account.none}
      />
      <Fact
        testID="account-effective"
        label={account.effectivePeriod}
        value={formats.formatMonths(score.effectiveMonths)}
      />
      <Divider />
      <Fact testID="account-base" label={account.basePoints} value={formats.formatPoints(score.basePoints)} />
      <Fact
        testID="account-bonus"
        label={account.spouseBonus}
        value={formats.formatPoints(score.spouseBonus)}
      />
      {uncappedPoints > score.points && (
        <Note kind="info" text={account.describeCap(uncappedPoints, score.points)} />
      )}
      <OfficialBand text={calculator.formatOfficialPeriodBand(score.band)} />
    </>
  );
}

export function AccountPointsCard({ score }: { score: AccountScore }): ReactNode {
  const { account, calculator, homeAnswer, homeQuestions } = useMessages();
  const { openRoute } = useCalculatorActions();
  return (
    <PointsCard
      title={calculator.parts.account}
      points={score.points}
      maxPoints={ACCOUNT_TABLE.maxPoints}
      tone={TONES[score.status]}
      testID="account-points"
    >
      {score.status === 'counting' ? (
        <AccountBreakdown score={score} />
      ) : (
        <Text>{account.zeroReasons[score.status]}</Text>
      )}
      {score.status === 'birthDateNeeded' && (
        <Button
          icon="edit"
          label={homeAnswer.describeFieldLink(homeQuestions.dates.birthDate.label)}
          onPress={() => openRoute('home')}
        />
      )}
    </PointsCard>
  );
}
