import type { ReactNode } from 'react';

import { RowGroup } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { attempt } from '@/components/toast';
import { useData } from '@/data/context';

import { deleteAccount } from './account-actions';
import { signOut } from './sign-out';

export function LeavingRows(): ReactNode {
  const data = useData();
  return (
    <RowGroup>
      <ListRow icon="log-out" title="Sign out" chevron={false} onPress={() => attempt(() => signOut(data))} />
      <ListRow icon="trash-2" title="Delete account" danger onPress={() => attempt(() => deleteAccount(data))} />
    </RowGroup>
  );
}
