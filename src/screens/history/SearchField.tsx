import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppTextInput } from '@/components/form/AppTextInput';
import type { FieldProps } from '@/components/form/useForm';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useLayoutWidths } from '@/components/layout/AppFrame';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { useTextMetrics } from '@/theme/useTextMetrics';

export function SearchField({ value, onChange }: FieldProps<string>): ReactElement {
  const { colors } = useTheme();
  const { translate } = useLocalizer();
  const { estimateTextWidth } = useTextMetrics();
  const { screenContentWidth } = useLayoutWidths();
  const label = translate('history.search');
  const doesLabelFit = estimateTextWidth(label, 'body') <= screenContentWidth - MIN_TOUCH_SIZE;
  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon name="search" color="textSecondary" />
      <AppTextInput
        role="searchbox"
        label={label}
        variant="body"
        value={value}
        onChangeText={onChange}
        placeholder={doesLabelFit ? label : translate('history.searchShort')}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={layoutStyles.fill}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          size={20}
          label={translate('history.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
