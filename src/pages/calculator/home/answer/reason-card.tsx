import type { ReactNode } from 'react';

import type { HomeScore, StartDecision } from '@/features/score';
import type { Day } from '@/shared/calendar';
import { useMessages } from '@/shared/i18n';
import { Card, Column, Divider, Heading, Note, Text } from '@/shared/ui';

import { CandidateItem } from './candidate-item';
import { Timeline } from './timeline';

/** Premises that substitute for a missing or unusable entry. */
const ASSUMED_PREMISES: HomeScore['premises'] = [
  'marriageDateIgnored',
  'firstMarriageDateIgnored',
  'spouseSaleAssumedAfterMarriage',
];

type ReasonCardProps = { home: HomeScore & StartDecision; birthDate: Day | null; referenceDate: Day };

export function ReasonCard({ home, birthDate, referenceDate }: ReasonCardProps): ReactNode {
  const { homeAnswer } = useMessages();
  const { start, candidates, premises } = home;
  const isLeapDayBirth = birthDate?.endsWith('-02-29') === true;
  return (
    <Card testID="home-reason">
      <Column gap="xs">
        <Heading variant="hintStrong" color="textMuted">
          {homeAnswer.reasonTitle}
        </Heading>
        <Text variant="heading">{homeAnswer.describeStart[start.cause](start.eventDay, start.on)}</Text>
      </Column>
      <Timeline decision={home} referenceDate={referenceDate} />
      <Column role="list" gap="lg">
        {candidates.map((candidate, index) => (
          <CandidateItem key={candidate.cause} candidate={candidate} index={index} />
        ))}
      </Column>
      {isLeapDayBirth && <Note kind="info" text={homeAnswer.leapDayNote} />}
      <Divider />
      <Column>
        <Heading variant="hintStrong">{homeAnswer.premisesTitle}</Heading>
        {premises.map((premise) =>
          ASSUMED_PREMISES.includes(premise) ? (
            <Note key={premise} kind="warning" text={homeAnswer.premises[premise]} />
          ) : (
            <Note key={premise} kind="info" icon="check" text={homeAnswer.premises[premise]} />
          ),
        )}
      </Column>
    </Card>
  );
}
