import type { DatedQuestion } from '../dated-question';
import { formatDay } from './formats';

export function createDatedQuestion(question: string): DatedQuestion {
  return (day) => (day === null ? question : question.replace(/\?$/, `, as of ${formatDay(day)}?`));
}
