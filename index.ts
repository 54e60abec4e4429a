import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { TextInput } from 'react-native';

import { App } from './src/App';
import { createNativeServices } from './src/native/nativeServices';

const services = createNativeServices();

function Root(): ReactElement {
  return createElement(App, { services, TextField: TextInput });
}

// `App` hides the splash screen once its fonts and stored state have loaded.
void preventAutoHideAsync();
registerRootComponent(Root);
