import '@expo/metro-runtime';
import './includeLazyModules';
import './resetLocation';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { Root } from '../src/Root';
import { devServices } from './services';

function DevApp(): ReactElement {
  return <Root services={devServices} />;
}

registerRootComponent(DevApp);
