import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CONTENT_COLUMN, SPACE } from '../../design/layout';
import { useGutter } from '../../hooks/useLayout';
import { SearchField } from './SearchField';

interface ListSearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

/** A search field pinned above a list and aligned with its rows. */
export function ListSearchField(props: ListSearchFieldProps): ReactElement {
  const paddingHorizontal = useGutter();
  return (
    <View style={[CONTENT_COLUMN, { paddingHorizontal, paddingBottom: SPACE.xs }]}>
      <SearchField {...props} />
    </View>
  );
}
