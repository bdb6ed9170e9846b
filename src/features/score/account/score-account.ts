import type { Household } from '../household';
import type { NextPoint } from '../next-point';
import { findNextAccountPoint } from './forecast';
import { type AccountPeriod, countAccountPeriod } from './period';

export type AccountScore = AccountPeriod & { nextPoint: NextPoint };

export function scoreAccount(household: Household): AccountScore {
  const period = countAccountPeriod(household);
  return { ...period, nextPoint: findNextAccountPoint(household, period) };
}
