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

import { AppStack } from './app-stack';
import { WithBanner } from './banner';
import { useFirstAddress } from './first-address';
import { Sidebar } from './sidebar';

function SignedInApp(): ReactNode {
  const wide = useIsWideBrowser();
  useBackgroundSync();
  useUnitsFromProfile();
  useAutoLock();
  useFirstAddress();
  return (
    <Row grow align="stretch">
      {wide && <Sidebar />}
      <WithBanner>
        <AppStack />
        <ToastHost />
      </WithBanner>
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
