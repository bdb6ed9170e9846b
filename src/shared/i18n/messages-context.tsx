import { createContext, type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';

import { useRequiredContext } from '@/shared/context';

import { ENGLISH_MESSAGES } from './en';
import { KOREAN_MESSAGES, type Messages } from './ko';

export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

const MessagesContext = createContext<Messages | null>(null);

export function MessagesProvider({
  language,
  children,
}: {
  language: Language;
  children: ReactNode;
}): ReactNode {
  const messages = language === 'ko' ? KOREAN_MESSAGES : ENGLISH_MESSAGES;

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.documentElement.lang = language;
    document.title = messages.common.appName;
  }, [language, messages]);

  return <MessagesContext value={messages}>{children}</MessagesContext>;
}

export function useMessages(): Messages {
  return useRequiredContext(MessagesContext);
}
