import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useSession } from '@/api/session';
import { SheetHost } from '@/components/sheet';
import { Row } from '@/components/stack';
import { ToastHost } from '@/components/toast';
import { DataProvider } from '@/data/data-provider';
import { useBackgroundSync } from '@/data/syncing';
import { useUnitsFromProfile } from '@/data/units';
import { useAutoLock } from '@/documents/lock/use-auto-lock';
import { useIsWideBrowser } from '@/theme/layout';

import { WithBanner } from './banner';
import { Sidebar } from './sidebar';

const FORM_ROUTE = /(edit|add)$/;
const AS_DIALOG: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  contentStyle: { backgroundColor: 'transparent' },
};
// Not a system modal: that would sit above the sheet, the toast and the keyboard's padding.
const AS_SHEET: NativeStackNavigationOptions = { animation: 'slide_from_bottom', animationDuration: 240 };

function SignedInApp(): ReactNode {
  const wide = useIsWideBrowser();
  useBackgroundSync();
  useUnitsFromProfile();
  useAutoLock();
  return (
    <Row grow align="stretch">
      {wide && <Sidebar />}
      <WithBanner>
        <Stack
          screenOptions={({ route }) => ({
            headerShown: false,
            ...(FORM_ROUTE.test(route.name) && (wide ? AS_DIALOG : AS_SHEET)),
          })}
        />
      </WithBanner>
      <ToastHost />
      <SheetHost />
    </Row>
  );
}

export function AppLayout(): ReactNode {
  const { user } = useSession();
  if (!user) return null;
  return (
    <DataProvider key={user.id} user={user}>
      <SignedInApp />
    </DataProvider>
  );
}
