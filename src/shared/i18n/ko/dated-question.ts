import type { DatedQuestion } from '../dated-question';
import { formatDay } from './formats';

export function createDatedQuestion(question: string): DatedQuestion {
  return (day) => (day === null ? question : `${formatDay(day)} 기준으로 ${question}`);
}
