import type { ReactNode } from 'react';

import { useMessages } from '@/shared/i18n';
import { BAR_MAX_FONT_SCALE, Card, type CardTone, Column, Divider, Heading, Row, Text } from '@/shared/ui';

type PointsCardProps = {
  title: string;
  points: number;
  maxPoints: number;
  tone: CardTone;
  /** Identifies the numeral. */
  testID: string;
  illustration?: ReactNode;
  children: ReactNode;
};

export function PointsCard({
  title,
  points,
  maxPoints,
  tone,
  testID,
  illustration,
  children,
}: PointsCardProps): ReactNode {
  const { calculator } = useMessages();
  return (
    <Card tone={tone} gap="md">
      <Row>
        <Column gap="xs" isFlexible>
          <Heading variant="hintStrong" color="textMuted">
            {title}
          </Heading>
          <Row accessible align="baseline" canWrap>
            <Text
              testID={testID}
              variant="display"
              color={tone === 'incomplete' ? 'warning' : 'text'}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {points}
            </Text>
            <Text color="textMuted">{calculator.formatOutOf(maxPoints)}</Text>
          </Row>
        </Column>
        {illustration}
      </Row>
      {children}
    </Card>
  );
}

/** The band as the official application form words it. */
export function OfficialBand({ text }: { text: string }): ReactNode {
  const { calculator } = useMessages();
  return (
    <>
      <Divider />
      <Column gap="xs" accessible>
        <Text variant="hint" color="textMuted">
          {calculator.officialBand}
        </Text>
        <Text variant="heading" color="accent">
          {text}
        </Text>
      </Column>
    </>
  );
}
