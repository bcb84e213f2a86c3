import type { DateString } from '@/logic/dates';
import type { InputError } from '@/logic/input/inputError';
import {
  MAX_AMOUNT,
  MAX_CURRENCY_SYMBOL_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY,
  MAX_TARGET_MARGIN_PCT,
} from '@/logic/limits';
import type { MoneyFormat } from '@/logic/numberFormat';
import type { Language } from '@/logic/settings';

import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createFigureFormatter, type FigureFormatter } from './figureFormatter';
import { createTranslator, type Translate } from './translator';

export interface Localizer extends DateFormatter, FigureFormatter {
  language: Language;
  moneyFormat: MoneyFormat;
  translate: Translate;
  formatInputError: (error: InputError | undefined) => string | undefined;
}

export function createLocalizer(moneyFormat: MoneyFormat, today: DateString): Localizer {
  const { language } = moneyFormat;
  const translate = createTranslator(language);
  const figureFormatter = createFigureFormatter(moneyFormat, translate);
  const limits = {
    maxAmount: figureFormatter.formatAmount(MAX_AMOUNT),
    maxQuantity: MAX_QUANTITY,
    maxMarginPct: MAX_TARGET_MARGIN_PCT,
    maxLabelLength: MAX_LABEL_LENGTH,
    maxNoteLength: MAX_NOTE_LENGTH,
    maxSymbolLength: MAX_CURRENCY_SYMBOL_LENGTH,
  };
  return {
    language,
    moneyFormat,
    translate,
    formatInputError: (error) => error && translate(`inputError.${error}`, limits),
    ...figureFormatter,
    ...createDateFormatter(language, today, translate),
  };
}
