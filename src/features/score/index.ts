export type { AccountScore } from './account/score-account';
export type { ProfileDateErrors } from './date-errors';
export type { Assessment, DependentRow } from './dependents/score-dependents';
export type { Owner, OwnershipEffect } from './home/owners';
export { previewSale } from './home/preview-sale';
export type { HomeScore } from './home/score-home';
export { isSale, type StartCandidate, type StartDecision } from './home/start-date';
export type { NextPoint } from './next-point';
export {
  ACCOUNT_TABLE,
  type Band,
  DEPENDENTS_TABLE,
  HOME_TABLE,
  MAX_TOTAL,
  type ScoringTable,
} from './rules/bands';
export { type Dated, getValueOn } from './rules/dated';
export {
  ADULT_DESCENDANT_REGISTER_MONTHS,
  ASCENDANT_REGISTER_MONTHS,
  EARLIEST_RULES_DAY,
  EARLY_MINOR_CAP,
  MAX_SPOUSE_BONUS,
  MINOR_CAP_MONTHS,
  RULES_VERSION,
} from './rules/parameters';
export { scoreProfile, type ScoreResult } from './score-profile';
