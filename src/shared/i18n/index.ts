export type { Messages } from './ko';
export { type Language, LANGUAGES, MessagesProvider, useMessages } from './messages-context';
