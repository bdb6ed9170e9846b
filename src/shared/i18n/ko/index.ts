import { about } from './about';
import { account } from './account';
import { calculator } from './calculator';
import { common } from './common';
import { dateField } from './date-field';
import { dependents } from './dependents';
import * as formats from './formats';
import { homeAnswer } from './home-answer';
import { homeCheck } from './home-check';
import { homeQuestions } from './home-questions';
import { profiles } from './profiles';
import { rules } from './rules';
import { salePreview } from './sale-preview';

export const KOREAN_MESSAGES = {
  about,
  account,
  calculator,
  common,
  dateField,
  dependents,
  formats,
  homeAnswer,
  homeCheck,
  homeQuestions,
  profiles,
  rules,
  salePreview,
};

/** The Korean catalogue defines the shape, so a missing English message fails the type check. */
export type Messages = typeof KOREAN_MESSAGES;
