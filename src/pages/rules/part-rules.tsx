import type { ReactNode } from 'react';

import type { Band, ScoringTable } from '@/features/score';
import { useMessages } from '@/shared/i18n';
import { Card, Column, Divider, Fact, Heading, Prose } from '@/shared/ui';

type PartRulesProps = { name: string; markdown: string; table: ScoringTable; formatBand(band: Band): string };

export function PartRules({ name, markdown, table, formatBand }: PartRulesProps): ReactNode {
  const { rules, formats } = useMessages();
  return (
    <Card>
      <Heading>{rules.describePart(name, table.maxPoints)}</Heading>
      <Prose markdown={markdown} />
      <Column role="list">
        {table.bands.map((band) => (
          <Column key={band.min} role="listitem">
            <Divider />
            <Fact label={formatBand(band)} value={formats.formatPoints(band.points)} />
          </Column>
        ))}
      </Column>
    </Card>
  );
}
