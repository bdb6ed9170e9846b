import type { OwnershipEffect } from '@/features/score';
import type { Messages } from '@/shared/i18n';
import type { Dependent } from '@/shared/profile';

export function describePerson({ relation, birthDate }: Dependent, { dependents }: Messages): string {
  const relationName = dependents.relations[relation];
  return birthDate === null ? relationName : dependents.describePerson(relationName, birthDate);
}

export function describeOwnershipEffect(effect: OwnershipEffect, { dependents }: Messages): string {
  return effect.kind === 'underExemptAge'
    ? dependents.describeExemptFrom(effect.exemptFrom)
    : dependents.ownershipEffects[effect.kind];
}
