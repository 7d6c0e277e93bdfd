import { memo, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { createExcerpt } from '../../lib/excerpts';

interface ExcerptProps {
  text: string;
  searchText: string;
}

/** The content of a text element in a list row, with the matches of `searchText` marked. */
export const Excerpt = memo(function Excerpt({ text, searchText }: ExcerptProps): ReactNode {
  const { colors } = useTheme();
  const matchStyle = [styles.match, { color: colors.ink, backgroundColor: colors.matchFill }];
  return createExcerpt(text, searchText).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} testID="search-match" style={matchStyle}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
});

const styles = StyleSheet.create({ match: { textDecorationLine: 'underline' } });
