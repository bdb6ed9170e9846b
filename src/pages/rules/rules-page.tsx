import type { ReactNode } from 'react';

import {
  ACCOUNT_TABLE,
  ADULT_DESCENDANT_REGISTER_MONTHS,
  ASCENDANT_REGISTER_MONTHS,
  DEPENDENTS_TABLE,
  EARLIEST_RULES_DAY,
  EARLY_MINOR_CAP,
  HOME_TABLE,
  MAX_SPOUSE_BONUS,
  MINOR_CAP_MONTHS,
  RULES_VERSION,
} from '@/features/score';
import { useMessages } from '@/shared/i18n';
import { Card, Column, Prose, Screen, ScreenHeader, ScrollBody, Text } from '@/shared/ui';

import { PartRules } from './part-rules';

const [ADULT_CHILD_AMENDMENT] = ADULT_DESCENDANT_REGISTER_MONTHS.changes;
const [MINOR_CAP_AMENDMENT] = MINOR_CAP_MONTHS.changes;

const FIGURES = {
  ascendantMonths: ASCENDANT_REGISTER_MONTHS,
  adultChild: {
    months: ADULT_DESCENDANT_REGISTER_MONTHS.initial,
    amendedOn: ADULT_CHILD_AMENDMENT.from,
    amendedMonths: ADULT_CHILD_AMENDMENT.value,
  },
  earlyMinorCap: EARLY_MINOR_CAP,
  minorCap: {
    months: MINOR_CAP_MONTHS.initial,
    amendedOn: MINOR_CAP_AMENDMENT.from,
    amendedMonths: MINOR_CAP_AMENDMENT.value,
  },
  spouseBonus: MAX_SPOUSE_BONUS.changes[0],
};

export function RulesPage(): ReactNode {
  const { rules, calculator, formats } = useMessages();
  return (
    <Screen>
      <ScreenHeader title={rules.title} />
      <ScrollBody>
        <Column gap="xs">
          <Text variant="label" color="accent">
            {rules.describeVersion(RULES_VERSION)}
          </Text>
          <Text variant="hint" color="textMuted">
            {rules.scope}
          </Text>
          <Text variant="hint" color="textMuted">
            {rules.describeHistory(EARLIEST_RULES_DAY)}
          </Text>
        </Column>
        <PartRules
          name={calculator.parts.home}
          markdown={rules.homeMarkdown}
          table={HOME_TABLE}
          formatBand={formats.formatPeriodBand}
        />
        <PartRules
          name={calculator.parts.dependents}
          markdown={rules.formatDependentsMarkdown(FIGURES)}
          table={DEPENDENTS_TABLE}
          formatBand={formats.formatDependentBand}
        />
        <PartRules
          name={calculator.parts.account}
          markdown={rules.formatAccountMarkdown(FIGURES)}
          table={ACCOUNT_TABLE}
          formatBand={formats.formatPeriodBand}
        />
        <Card>
          <Prose markdown={rules.readingsMarkdown} />
        </Card>
        <Card>
          <Prose markdown={rules.sourcesMarkdown} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
