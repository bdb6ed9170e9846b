import type { HomeScore } from '@/features/score';
import type { Messages } from '@/shared/i18n';

import { getDependentFieldId } from '../../fields/dependent-fields';

export type NeededDate = { fieldId: string; label: string };

/** Returns the fields whose missing or unusable date is the cause of a 0. Empty for a 0 by the rules. */
export function listNeededDates(home: HomeScore, messages: Messages): NeededDate[] {
  const { dates } = messages.homeQuestions;
  const describeField = (field: keyof typeof dates): NeededDate => ({
    fieldId: field,
    label: dates[field].label,
  });

  switch (home.status) {
    case 'counting':
      return [];
    case 'dateNeeded':
      return home.fields.map(describeField);
    case 'ownsHome':
      if (home.nextPoint.kind !== 'dateNeeded') return [];
      return home.owners
        .filter((owner) => owner.kind === 'dependent')
        .map(({ dependent }) => ({
          fieldId: getDependentFieldId(dependent, 'birthDate'),
          label: messages.homeAnswer.describeOwnerBirthDate(
            messages.dependents.relations[dependent.relation],
          ),
        }));
    case 'notStarted':
      // Under 30, a usable marriage date would start the count, unless the home is not yet sold.
      if (home.premises.includes('saleAfterReference')) return [];
      if (home.start.cause !== 'turned30') return [];
      return [
        ...(home.premises.includes('marriageDateIgnored') ? [describeField('marriageRegDate')] : []),
        ...(home.premises.includes('firstMarriageDateIgnored')
          ? [describeField('firstMarriageRegDate')]
          : []),
      ];
  }
}
