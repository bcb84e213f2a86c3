import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useLayoutWidths } from '@/components/layout/AppFrame';
import { Notice } from '@/components/Notice';
import { NO_VALUE } from '@/i18n/figureFormatter';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { DateString } from '@/logic/dates';
import { ENTRY_TYPES, type EntryStatistics } from '@/logic/entries';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { useTextMetrics } from '@/theme/useTextMetrics';

/** At font scale 1. In a narrower table each label takes a line above its two values. */
const MIN_THREE_COLUMN_WIDTH = 280;

interface RestorePreviewProps {
  fileStatistics: EntryStatistics;
  phoneStatistics: EntryStatistics;
  mayLoseChanges: boolean;
}

export function RestorePreview({
  fileStatistics,
  phoneStatistics,
  mayLoseChanges,
}: RestorePreviewProps): ReactElement {
  const { colors } = useTheme();
  const { translate, formatInteger, formatDatePattern } = useLocalizer();
  const { cardContentWidth } = useLayoutWidths();
  const { fontScale } = useTextMetrics();
  const isStacked = cardContentWidth < MIN_THREE_COLUMN_WIDTH * fontScale;
  const labelStyle = isStacked ? styles.stackedLabel : styles.cell;
  const align = isStacked ? 'left' : 'right';

  function formatOptionalDate(date: DateString | undefined): string {
    return date ? formatDatePattern(date, 'D MMM YYYY') : NO_VALUE;
  }

  const columns = [fileStatistics, phoneStatistics];
  const headings = [translate('restore.inFile'), translate('restore.onPhone')];
  const rows = [
    ...ENTRY_TYPES.map((type) => ({
      label: translate(`entryType.${type}`),
      values: columns.map(({ counts }) => formatInteger(counts[type])),
    })),
    {
      label: translate('restore.firstDate'),
      values: columns.map(({ dateRange }) => formatOptionalDate(dateRange?.start)),
    },
    {
      label: translate('restore.lastDate'),
      values: columns.map(({ dateRange }) => formatOptionalDate(dateRange?.end)),
    },
  ];

  return (
    <>
      <View style={[styles.table, { backgroundColor: colors.background }]}>
        <View aria-hidden style={styles.row}>
          <View style={labelStyle} />
          {headings.map((heading) => (
            <AppText
              key={heading}
              variant="captionStrong"
              color="textSecondary"
              align={align}
              style={styles.cell}
            >
              {heading}
            </AppText>
          ))}
        </View>
        {rows.map(({ label, values }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${values.map((value, index) => `${headings[index]} ${value}`).join(', ')}`}
            style={styles.row}
          >
            <AppText variant="bodySmall" style={labelStyle}>
              {label}
            </AppText>
            {values.map((value, index) => (
              <AppText
                key={index}
                variant="labelStrong"
                align={align}
                isTabular
                style={styles.cell}
              >
                {value}
              </AppText>
            ))}
          </View>
        ))}
      </View>
      {mayLoseChanges && <Notice kind="warning" message={translate('restore.lossWarning')} />}
    </>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  stackedLabel: { width: '100%' },
  cell: { flexGrow: 1, flexBasis: '33%' },
});
