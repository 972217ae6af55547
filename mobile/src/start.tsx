import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { type Services, ServicesContext } from '@/api/services';

const routes = require.context('./app');

export function startApp(services: Services): void {
  registerRootComponent(function Godwit(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
