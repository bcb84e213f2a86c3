import { I18n } from 'i18n-js';

import { formatFixedPoint } from '@/logic/numberFormat';
import type { Language } from '@/logic/settings';

import { en } from './en';
import { id } from './id';
import type { MessageArguments, MessageKey } from './messages';

/** A number parameter must be an integer; it is formatted with digit grouping. */
export type Translate = <Key extends MessageKey>(
  key: Key,
  ...messageArguments: MessageArguments<Key>
) => string;

type MessageParameters = Record<string, string | number>;

export function createTranslator(language: Language): Translate {
  // Keys are flat and contain ".", the default separator for nested keys.
  const i18n = new I18n({ en, id }, { locale: language, defaultSeparator: '/' });
  i18n.pluralization.register('id', () => ['other']);
  // The default replaces one placeholder at a time, and so also replaces those inside user text.
  i18n.interpolate = (_i18n, message, options) =>
    message.replace(/\{\{(\w+)\}\}/g, (_placeholder, name: string) => options[name]);

  return (key: MessageKey, parameters: MessageParameters = {}) => {
    const formattedParameters = Object.fromEntries(
      Object.entries(parameters).map(([name, value]) => [
        name,
        typeof value === 'number' ? formatFixedPoint(value, 0, language) : value,
      ]),
    );
    const { count } = parameters;
    const pluralOptions =
      typeof count === 'number' ? { count, number: formattedParameters.count } : {};
    return i18n.t(key, { ...formattedParameters, ...pluralOptions });
  };
}
