import type { Household } from '../household';
import { getOwnershipEffect } from './owners';

/** An answer that a start date depends on. Listing them exposes a question left at its default. */
export type Premise =
  | 'noOwner'
  | 'saleAfterReference'
  | 'neverOwned'
  | 'spouseNeverOwned'
  | 'ownerExemptByAge'
  | 'ownerOutsideHousehold'
  | 'neverMarried'
  | 'noLongerMarried'
  | 'notYetMarried'
  | 'noEarlierMarriage'
  | 'marriageDateIgnored'
  | 'firstMarriageDateIgnored'
  | 'spouseSaleAssumedAfterMarriage';

export function listPremises(household: Household): Premise[] {
  const { profile, dependents, dateErrors, hasSpouse } = household;
  const effectKinds = dependents.map((dependent) => getOwnershipEffect(dependent, household)?.kind);
  const hasSaleAfterReference =
    dateErrors.lastDisposalDate === 'afterReference' ||
    (hasSpouse && dateErrors.spouseLastDisposalDate === 'afterReference');
  const isMarriageDateIgnored = hasSpouse && dateErrors.marriageRegDate !== null;

  const conditions: [Premise, boolean][] = [
    ['noOwner', !hasSaleAfterReference],
    ['saleAfterReference', hasSaleAfterReference],
    ['ownerExemptByAge', effectKinds.includes('exemptByAge')],
    ['ownerOutsideHousehold', effectKinds.includes('outsideHousehold')],
    ['neverOwned', !profile.everOwnedHome],
    ['spouseNeverOwned', hasSpouse && !profile.spouseEverOwnedHome],
    ['neverMarried', !profile.isMarried && !profile.wasMarriedBefore],
    ['noLongerMarried', !profile.isMarried && profile.wasMarriedBefore],
    ['notYetMarried', profile.isMarried && !hasSpouse],
    ['noEarlierMarriage', profile.isMarried && !profile.wasMarriedBefore],
    ['marriageDateIgnored', isMarriageDateIgnored],
    ['firstMarriageDateIgnored', dateErrors.firstMarriageRegDate !== null],
    ['spouseSaleAssumedAfterMarriage', isMarriageDateIgnored && profile.spouseEverOwnedHome],
  ];
  return conditions.filter(([, isApplicable]) => isApplicable).map(([premise]) => premise);
}
