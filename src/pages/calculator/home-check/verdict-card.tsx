import type { ReactNode } from 'react';

import type { HomeVerdict } from '@/features/home-check';
import { type Messages, useMessages } from '@/shared/i18n';
import { Card, Divider, Heading, Icon, Note, Row, Text } from '@/shared/ui';

type FinalVerdict = Exclude<HomeVerdict, { status: 'incomplete' }>;

function describeReason(verdict: FinalVerdict, { homeCheck }: Messages): string {
  switch (verdict.reason) {
    case 'tinyHome':
      return homeCheck.describeTinyHome(verdict.maxArea);
    case 'overArea':
      return homeCheck.describeOverArea(verdict.maxArea);
    case 'overPrice':
      return homeCheck.describeOverPrice(verdict.maxPrice);
    case 'smallLowPriced':
      return homeCheck.describeSmallLowPriced(verdict.maxArea, verdict.maxPrice);
    default:
      return homeCheck.reasons[verdict.reason];
  }
}

export function VerdictCard({ verdict }: { verdict: FinalVerdict }): ReactNode {
  const messages = useMessages();
  const { homeCheck } = messages;
  const isExempt = verdict.status === 'exempt';
  return (
    <Card tone={isExempt ? 'hero' : 'plain'} gap="sm" testID="home-verdict">
      <Row>
        <Icon name={isExempt ? 'success' : 'home'} color={isExempt ? 'accent' : 'warning'} size={24} />
        <Heading variant="title">{homeCheck.verdicts[verdict.status]}</Heading>
      </Row>
      <Text>{describeReason(verdict, messages)}</Text>
      <Text variant="caption" color="textMuted">
        {homeCheck.sources[verdict.reason]}
      </Text>
      <Divider />
      <Text variant="hintStrong">{homeCheck.howToAnswer[verdict.status]}</Text>
    </Card>
  );
}

/** The verdict, or the next answer that it needs, in one line. */
export function VerdictLine({ verdict }: { verdict: HomeVerdict }): ReactNode {
  const { homeCheck } = useMessages();
  if (verdict.status === 'incomplete') {
    return <Note kind="info" icon="question" text={homeCheck.missingFacts[verdict.missingFact]} />;
  }
  return (
    <Note
      kind={verdict.status === 'exempt' ? 'success' : 'warning'}
      text={homeCheck.verdicts[verdict.status]}
    />
  );
}
