import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Query } from '../../hooks/useQuery';
import { useTheme } from '../../hooks/useTheme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface QueryFallbackProps {
  query: Query<unknown>;
  /** Completes "Couldn't load …". */
  subject: string;
}

/** The loading or error state of `query`. */
export function QueryFallback({ query, subject }: QueryFallbackProps): ReactElement {
  const { colors } = useTheme();
  const errorTitle = query.hasFailed ? `Couldn't load ${subject}` : undefined;
  useAnnouncement(errorTitle);
  if (!errorTitle) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel="Loading"
        color={colors.supporting}
        style={styles.fill}
      />
    );
  }
  return (
    <EmptyState icon="alert-circle" title={errorTitle} message="Nothing has been changed.">
      <Button label="Retry" variant="outline" onPress={query.reload} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
