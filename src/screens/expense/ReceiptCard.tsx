import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components/ButtonRow';
import { CardList } from '@/components/CardList';
import { AmountField } from '@/components/form/AmountField';
import { FieldError } from '@/components/form/FieldError';
import { LabelledFigure } from '@/components/LabelledFigure';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { sumReceiptLines } from '@/logic/input/receipt';
import { SPACING } from '@/theme/metrics';

interface ReceiptCardProps {
  lines: readonly string[];
  onChangeLines: (lines: string[]) => void;
  /** `total` is in minor units. */
  onApply: (total: number) => void;
  onClose: () => void;
}

export function ReceiptCard({
  lines,
  onChangeLines,
  onApply,
  onClose,
}: ReceiptCardProps): ReactElement {
  const { translate, formatAmount, formatInputError, moneyFormat } = useLocalizer();
  const { total, lineErrors, totalError, isValid } = sumReceiptLines(lines, moneyFormat);

  /** Filling the last line appends a blank one. */
  function changeLine(changedIndex: number, text: string): void {
    const changedLines = lines.map((line, index) => (index === changedIndex ? text : line));
    onChangeLines(changedLines.at(-1) === '' ? changedLines : [...changedLines, '']);
  }

  return (
    <CardList>
      <View style={styles.total}>
        <LabelledFigure
          label={translate('receipt.sum')}
          value={formatAmount(total)}
          color={isValid ? 'expense' : 'textSecondary'}
        />
        <FieldError message={formatInputError(totalError)} />
      </View>
      {lines.map((line, index) => (
        <AmountField
          key={index}
          label={translate('receipt.line', { lineNumber: index + 1 })}
          value={line}
          onChange={(text) => changeLine(index, text)}
          errorMessage={formatInputError(lineErrors[index])}
          autoFocus={index === 0}
        />
      ))}
      <View style={styles.buttons}>
        <ButtonRow
          buttons={[
            { label: translate('action.cancel'), variant: 'neutral', onPress: onClose },
            {
              label: translate('receipt.apply'),
              isDisabled: !isValid,
              onPress: () => onApply(total),
            },
          ]}
        />
      </View>
    </CardList>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'center', paddingVertical: SPACING.md },
  buttons: { paddingVertical: 14 },
});
