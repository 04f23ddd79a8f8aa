import type { ReactNode } from 'react';

import { Loading } from './Loading';
import { Header, Screen } from './Screen';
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
