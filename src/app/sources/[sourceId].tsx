import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CitationScreen } from '../../components/sources/CitationScreen';

export default function CitationRoute(): ReactElement {
  const { sourceId } = useLocalSearchParams<{ sourceId: string }>();
  return <CitationScreen key={sourceId} sourceId={sourceId} />;
}
