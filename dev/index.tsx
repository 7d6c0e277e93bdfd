import '@expo/metro-runtime';
import './includeLazyModules';
import './resetLocation';
// Connects now, because the socket worker cannot be fetched once the browser is offline.
import './webView/serverConnection';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { Root } from '../src/Root';
import { devServices } from './services';

function DevApp(): ReactElement {
  return <Root services={devServices} />;
}

registerRootComponent(DevApp);
