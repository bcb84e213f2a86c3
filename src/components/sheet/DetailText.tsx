import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { AppText } from '../AppText';

/** Selectable technical text, such as a file path. */
export function DetailText({ text }: { text: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.box, { borderColor: colors.outline }]}>
      <AppText variant="bodySmall" align="center" selectable>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: SPACING.md, borderWidth: 1, borderStyle: 'dashed', borderRadius: RADIUS.control },
});
