import type { en } from './en';

type EnglishMessages = typeof en;

interface PluralMessage {
  one?: string;
  other: string;
}

export type MessageKey = keyof EnglishMessages;

/** The shape of a translation: a missing or unknown key is a type error. */
export type Messages = {
  [Key in MessageKey]: EnglishMessages[Key] extends string ? string : PluralMessage;
};

type PlaceholderNames<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | PlaceholderNames<Rest>
  : never;

type ParameterNames<Message> = Message extends PluralMessage
  ? 'count' | Exclude<PlaceholderNames<Message['other']>, 'number'>
  : PlaceholderNames<Message>;

/** The arguments after the key: none, or an object with one value per placeholder. */
export type MessageArguments<Key extends MessageKey> = [
  ParameterNames<EnglishMessages[Key]>,
] extends [never]
  ? []
  : [parameters: Record<ParameterNames<EnglishMessages[Key]>, string | number>];
