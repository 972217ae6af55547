import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/progress-bar';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';

/** A step of an import, with the share of it that is done. */
export function ImportProgress({ step, share }: { step: string; share: number }): ReactNode {
  return (
    <Column gap={6}>
      <Text size="detail" colour="secondary" aria-hidden>
        {share > 0 && share < 1 ? `${step} · ${Math.floor(share * 100)}%` : `${step}…`}
      </Text>
      <ProgressBar share={share} label={step} />
    </Column>
  );
}
