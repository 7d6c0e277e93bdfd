import { useCallback } from 'react';
import type { GestureResponderEvent } from 'react-native';

import type { ShareOptions } from '../services/files';
import { shareText, type TextExport } from '../workflows/shareText';
import { useServices } from './appContext';
import { useCopyText } from './useCopyText';

/** Returns the pressed point. A screen reader's press has none, so the default anchor applies. */
export function getShareAnchor({ nativeEvent }: GestureResponderEvent): ShareOptions['anchor'] {
  const { pageX, pageY } = nativeEvent;
  return Number.isFinite(pageX) ? { x: pageX, y: pageY, width: 1, height: 1 } : undefined;
}

/** Returns a function that shares text as a file, or copies it when sharing is unavailable. */
export function useShareText(): (textExport: TextExport) => Promise<void> {
  const services = useServices();
  const copyText = useCopyText();
  return useCallback(
    async (textExport) => {
      if (await shareText(services, textExport)) return;
      await copyText(textExport.text, 'Sharing unavailable, copied instead.');
    },
    [copyText, services],
  );
}
