import type { SignedIn } from '@godwit/core/records';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/api/services';

import { DataContext } from './context';
import { type Data, openData } from './open-data';

type Props = { user: SignedIn['user']; children: ReactNode };

/** Shows its children once the person's store is read from disk. Give it the user's id as its key. */
export function DataProvider({ user, children }: Props): ReactNode {
  const { serverUrl } = useServices();
  const [{ data, failure }, setOpened] = useState<{ data?: Data; failure?: unknown }>({});
  const open = useEffectEvent(() => openData(serverUrl, user));

  useEffect(() => {
    const opening = open();
    opening.then(
      (opened) => setOpened({ data: opened }),
      (error: unknown) => setOpened({ failure: error }),
    );
    return () =>
      void opening.then(
        ({ close }) => close(),
        () => undefined,
      );
  }, []);

  if (failure) throw failure;
  if (!data) return null;
  return (
    <DataContext value={data}>
      <QueryClientProvider client={data.queries}>{children}</QueryClientProvider>
    </DataContext>
  );
}
