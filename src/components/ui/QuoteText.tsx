import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isRightToLeft } from '../../lib/textDirection';
import { AppText, type AppTextProps } from './AppText';

interface QuoteTextProps extends AppTextProps {
  quote: string;
  variant: 'listQuote' | 'sheetQuote' | 'detailQuote';
  /** Replaces `quote` as the content, for example to mark search matches. */
  children?: ReactNode;
}

/** A quotation in the serif face, aligned by its own writing direction. */
export function QuoteText({ quote, style, children, ...textProps }: QuoteTextProps): ReactElement {
  return (
    <AppText {...textProps} style={[isRightToLeft(quote) && styles.rightToLeft, style]}>
      {children ?? quote}
    </AppText>
  );
}

const styles = StyleSheet.create({ rightToLeft: { writingDirection: 'rtl', textAlign: 'right' } });
