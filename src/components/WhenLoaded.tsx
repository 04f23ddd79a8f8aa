import type { ReactNode } from 'react';

import { Header, Screen } from './Screen';
import { Loading } from './Surfaces';
import type { Needs } from '../domain/model/partitions';
import { useLoaded } from '../hooks/useDiary';

/** Holds a screen back until the partitions that it reads are in memory. */
export function WhenLoaded({ needs, title, children }: { needs: Needs; title: string; children: ReactNode }) {
  if (useLoaded(needs)) return children;
  return (
    <Screen header={<Header title={title} />}>
      <Loading />
    </Screen>
  );
}
