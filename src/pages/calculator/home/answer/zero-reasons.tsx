import type { ReactNode } from 'react';

import { type HomeScore, isSale, type Owner, type StartDecision } from '@/features/score';
import { useMessages } from '@/shared/i18n';
import { Button, Column, Fact, Note, Text } from '@/shared/ui';

import { useCalculatorActions } from '../../calculator-context';
import { describePerson } from '../../describe-dependent';
import { useFieldFocus } from '../../fields/field-focus';
import { OwnershipNote } from '../../summary/ownership-note';
import { OfficialBand } from '../../summary/points-card';
import type { NeededDate } from './needed-dates';

export function DateNeededReason({ neededDates }: { neededDates: NeededDate[] }): ReactNode {
  const { homeAnswer } = useMessages();
  const fieldFocus = useFieldFocus();
  return (
    <>
      <Column gap="xs">
        <Text variant="heading">{homeAnswer.dateNeededTitle}</Text>
        <Text variant="hint">{homeAnswer.dateNeededBody}</Text>
      </Column>
      {neededDates.map(({ fieldId, label }) => (
        <Button
          key={fieldId}
          icon="edit"
          label={homeAnswer.describeFieldLink(label)}
          onPress={() => fieldFocus?.focusField(fieldId)}
        />
      ))}
    </>
  );
}

function OwnerReason({ owner }: { owner: Owner }): ReactNode {
  const messages = useMessages();
  if (owner.kind !== 'dependent')
    return <Note kind="warning" icon="home" text={messages.homeAnswer.owners[owner.kind]} />;
  return (
    <Column gap="xs">
      <Text variant="hintStrong">{describePerson(owner.dependent, messages)}</Text>
      <OwnershipNote effect={owner.effect} />
    </Column>
  );
}

export function OwnsHomeReason({ owners }: { owners: Owner[] }): ReactNode {
  const { homeAnswer, homeCheck, salePreview } = useMessages();
  const { openRoute } = useCalculatorActions();
  return (
    <>
      <Column gap="xs">
        <Text variant="heading">{homeAnswer.ownsHomeTitle}</Text>
        <Text variant="hint">{homeAnswer.ownsHomeBody}</Text>
        <Text variant="caption" color="textMuted">
          {homeAnswer.sources.annex}
        </Text>
      </Column>
      {owners.map((owner) => (
        <OwnerReason key={owner.kind === 'dependent' ? owner.dependent.id : owner.kind} owner={owner} />
      ))}
      <Column>
        <Button
          variant="secondary"
          icon="question"
          label={homeCheck.title}
          onPress={() => openRoute('home-check')}
        />
        <Button
          variant="secondary"
          icon="otherDay"
          label={salePreview.title}
          onPress={() => openRoute('sale-preview')}
        />
      </Column>
      <OfficialBand text={homeAnswer.zeroBand} />
    </>
  );
}

export function NotStartedReason({ home }: { home: HomeScore & StartDecision }): ReactNode {
  const { homeAnswer, formats } = useMessages();
  const { start, nextPoint } = home;
  const hasEarlierFutureStart = nextPoint.kind === 'scheduled' && nextPoint.on < start.on;
  return (
    <>
      <Text variant="heading">
        {isSale(start.cause) ? homeAnswer.ownedUntilSaleTitle : homeAnswer.under30Title}
      </Text>
      <Fact testID="home-start" label={homeAnswer.futureStartDate} value={formats.formatDay(start.on)} />
      {hasEarlierFutureStart && (
        <Note kind="info" text={homeAnswer.describeStartAfterPlannedMarriage(nextPoint.on)} />
      )}
      <OfficialBand text={homeAnswer.zeroBand} />
    </>
  );
}
