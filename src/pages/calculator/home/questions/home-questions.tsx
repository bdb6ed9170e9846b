import type { ReactNode } from 'react';

import { useMessages } from '@/shared/i18n';
import { Button, Column, Divider, Section, Text } from '@/shared/ui';

import { useCalculation, useCalculatorActions } from '../../calculator-context';
import { OwnershipQuestions } from '../../fields/ownership-questions';
import { ProfileDateField } from '../../fields/profile-date-field';
import { ProfileQuestion } from '../../fields/profile-question';
import { AscendantOwners, DescendantOwners } from './relative-owners';

export function HomeQuestions(): ReactNode {
  const { homeQuestions, homeCheck } = useMessages();
  const isMarried = useCalculation((state) => state.profile.isMarried);
  const wasMarriedBefore = useCalculation((state) => state.profile.wasMarriedBefore);
  const { openRoute } = useCalculatorActions();
  return (
    <>
      <Section title={homeQuestions.applicantGroup}>
        <ProfileDateField field="birthDate" autoFocusIfEmpty />
      </Section>
      <Section title={homeQuestions.marriageGroup}>
        <ProfileQuestion field="isMarried" />
        {isMarried && <ProfileDateField field="marriageRegDate" />}
        <Divider />
        <ProfileQuestion
          field="wasMarriedBefore"
          hint={isMarried ? homeQuestions.remarriageHint : undefined}
        />
        {wasMarriedBefore && <ProfileDateField field="firstMarriageRegDate" />}
      </Section>
      <Section title={homeQuestions.ownershipGroup}>
        <Column gap="md">
          <Text variant="hint" color="textMuted">
            {homeQuestions.whatCounts}
          </Text>
          <Button
            variant="secondary"
            icon="question"
            label={homeCheck.title}
            onPress={() => openRoute('home-check')}
          />
        </Column>
        <OwnershipQuestions person="applicant" />
        {isMarried && <OwnershipQuestions person="spouse" />}
        <Divider />
        <AscendantOwners />
        <DescendantOwners />
      </Section>
    </>
  );
}
