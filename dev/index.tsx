import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DevApp } from './components/DevApp';
import { loadSimulation } from './device/loadSimulation';

const simulationPromise = loadSimulation();

function LoadedApp(): ReactElement {
  return <DevApp simulation={use(simulationPromise)} />;
}

function Root(): ReactElement {
  return (
    <SafeAreaProvider>
      <Suspense>
        <LoadedApp />
      </Suspense>
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
