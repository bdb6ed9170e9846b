import type { ReactNode } from 'react';

import type { Assessment, DependentRow } from '@/features/score';
import { useMessages } from '@/shared/i18n';
import { type Dependent, isAscendant } from '@/shared/profile';
import { Card, Column, Icon, Row, Text, Touchable } from '@/shared/ui';

import { useCalculation, useCalculatorActions } from '../calculator-context';
import { describePerson } from '../describe-dependent';
import { DependentQuestion } from '../fields/dependent-fields';
import { ProfileQuestion } from '../fields/profile-question';
import { OwnershipNote } from '../summary/ownership-note';
import { VerdictSummary } from './verdict-summary';

type PersonCardProps = { title: string; assessment: Assessment; onEdit(): void; children?: ReactNode };

export function PersonCard({ title, assessment, onEdit, children }: PersonCardProps): ReactNode {
  const { dependents } = useMessages();
  return (
    <Card gap="md" testID="person-card">
      <Touchable testID="edit-person" accessibilityHint={dependents.describeEdit(title)} onPress={onEdit}>
        <Row>
          <Column gap="xs" isFlexible>
            <Text variant="label">{title}</Text>
            <VerdictSummary assessment={assessment} />
          </Column>
          <Icon name="forward" color="textMuted" />
        </Row>
      </Touchable>
      {children}
    </Card>
  );
}

function UnansweredQuestions({ dependent }: { dependent: Dependent }): ReactNode {
  const isHouseholdHead = useCalculation((state) => state.profile.isHouseholdHead);
  return (
    <>
      {isHouseholdHead === null && <ProfileQuestion field="isHouseholdHead" />}
      {dependent.spouseOwnsHome === null && (
        <DependentQuestion dependent={dependent} field="spouseOwnsHome" />
      )}
    </>
  );
}

export function DependentCard({ row }: { row: DependentRow }): ReactNode {
  const messages = useMessages();
  const { openRoute } = useCalculatorActions();
  const { dependent, verdict } = row;
  const isIncomplete = verdict.status === 'unanswered' || verdict.status === 'dateMissing';
  return (
    <PersonCard
      title={describePerson(dependent, messages)}
      assessment={row}
      onEdit={() => openRoute(`dependent/${dependent.id}`)}
    >
      <OwnershipNote effect={row.ownershipEffect} />
      {isIncomplete && isAscendant(dependent.relation) && <UnansweredQuestions dependent={dependent} />}
    </PersonCard>
  );
}
