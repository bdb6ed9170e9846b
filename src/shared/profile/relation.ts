/** The spouse is absent: it is derived from `Profile.isMarried` and never stored as a row. */
export const RELATIONS = [
  'child',
  'parent',
  'spouseParent',
  'grandparent',
  'spouseGrandparent',
  'grandchild',
] as const;

export type Relation = (typeof RELATIONS)[number];

export function isAscendant(relation: Relation): boolean {
  return relation !== 'child' && relation !== 'grandchild';
}

export function isSpouseAscendant(relation: Relation): boolean {
  return relation === 'spouseParent' || relation === 'spouseGrandparent';
}
