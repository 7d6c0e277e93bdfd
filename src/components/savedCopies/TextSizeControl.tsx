import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '../../hooks/appContext';
import { useChangeSettings } from '../../hooks/useChangeSettings';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

const FONT_SIZES = [13, 15, 17, 19, 21, 24, 28, 32, 38];

export function TextSizeControl(): ReactElement {
  const fontSize = useSetting('readerFontSize');
  const changeSettings = useChangeSettings();
  const smallerSize = FONT_SIZES.findLast((size) => size < fontSize);
  const largerSize = FONT_SIZES.find((size) => size > fontSize);
  return (
    <View style={styles.control}>
      <IconButton
        icon="minus"
        label="Smaller text"
        disabled={smallerSize === undefined}
        onPress={() => changeSettings({ readerFontSize: smallerSize })}
      />
      <AppText variant="sheetQuote" maxFontSizeMultiplier={1} aria-hidden>
        Aa
      </AppText>
      <IconButton
        icon="plus"
        label="Larger text"
        disabled={largerSize === undefined}
        onPress={() => changeSettings({ readerFontSize: largerSize })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ control: { flexDirection: 'row', alignItems: 'center' } });
