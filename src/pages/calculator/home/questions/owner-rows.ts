import { useShallow } from 'zustand/react/shallow';

import type { ProfileEditor } from '@/features/profiles';
import type { DependentRow } from '@/features/score';
import { type Dependent, isAscendant } from '@/shared/profile';

import { useCalculation } from '../../calculator-context';

export function useOwnerRows(): DependentRow[] {
  return useCalculation(
    useShallow((state) => state.score.dependents.rows.filter(({ dependent }) => dependent.ownsHome)),
  );
}

export function isOwnerInHousehold({ ownershipEffect }: DependentRow): boolean {
  return ownershipEffect !== null && ownershipEffect.kind !== 'outsideHousehold';
}

/** True for an ascendant's row that holds nothing beyond `relation`, `birthDate` and `ownsHome`. */
export function hasOnlyHomeTabEntries(dependent: Dependent): boolean {
  const { relation, sameRegisterSince, spouseOwnsHome, exclusion } = dependent;
  return (
    isAscendant(relation) && [sameRegisterSince, spouseOwnsHome, exclusion].every((entry) => entry === null)
  );
}

/** Keeps the row as a non-owner if it holds other entries, and removes it otherwise. */
export function clearOwnership(dependent: Dependent, editor: ProfileEditor): void {
  if (hasOnlyHomeTabEntries(dependent) && dependent.birthDate === null) editor.removeDependent(dependent.id);
  else editor.updateDependent(dependent.id, { ownsHome: false });
}
