import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../design/icons';
import { CARD_ROW } from '../../design/layout';
import { useBrowser } from '../../hooks/browser/browserContext';
import { AppText } from '../ui/AppText';
import { Excerpt } from '../ui/Excerpt';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface DestinationRowProps {
  icon: IconName;
  title: string;
  detail: string;
  url: string;
  /** Its matches are marked in `title` and `detail`. */
  searchText?: string;
}

/** A row that opens `url` in the Browser. */
export function DestinationRow({
  icon,
  title,
  detail,
  url,
  searchText = '',
}: DestinationRowProps): ReactElement {
  const { openUrl } = useBrowser();
  return (
    <Touchable role="link" feedback="row" style={styles.row} onPress={() => openUrl(url)}>
      <Icon name={icon} size="row" color="supporting" />
      <View style={styles.text}>
        <AppText variant="bodyMedium" numberOfLines={2}>
          <Excerpt text={title} searchText={searchText} />
        </AppText>
        <AppText variant="detail" color="supporting" numberOfLines={1}>
          <Excerpt text={detail} searchText={searchText} />
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: CARD_ROW,
  text: { flex: 1, gap: 2 },
});
