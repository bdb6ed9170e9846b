import type { ReactNode } from 'react';

import { FieldFocusProvider } from '../fields/field-focus';
import { HomeAnswer } from './answer/home-answer';
import { QuestionsAndAnswer } from './questions-and-answer';
import { HomeQuestions } from './questions/home-questions';

export function HomePage(): ReactNode {
  return (
    <FieldFocusProvider>
      <QuestionsAndAnswer questions={<HomeQuestions />} answer={<HomeAnswer />} />
    </FieldFocusProvider>
  );
}
