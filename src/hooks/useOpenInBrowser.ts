import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';

import type { OpenRequest } from '../lib/store/openRequests';
import { useStores } from './appContext';

export const BROWSER_ROUTE_NAME = 'workspaces/[workspaceId]/index';

/** Returns a function that brings a workspace's Browser to the front and has it open a URL. */
export function useOpenInBrowser(): (request: OpenRequest) => void {
  const { openRequests } = useStores();
  const navigation = useNavigation();

  return useCallback(
    (request) => {
      openRequests.setState({ pendingRequest: request });
      const routes = navigation.getState()?.routes ?? [];
      const browserIndex = routes.findIndex(({ name }) => name === BROWSER_ROUTE_NAME);
      if (browserIndex < 0) {
        if (router.canDismiss()) router.dismissAll();
        router.push(`/workspaces/${request.workspaceId}`);
      } else if (browserIndex < routes.length - 1) {
        router.dismiss(routes.length - 1 - browserIndex);
      }
    },
    [navigation, openRequests],
  );
}
