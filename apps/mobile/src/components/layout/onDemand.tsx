import { lazy, Suspense, type ComponentType } from 'react';
import { Skeleton } from '../ui';
import { Screen } from './Screen';

/** A screen whose code a browser fetches when it is first opened. */
export function onDemand(load: () => Promise<ComponentType>): ComponentType {
  const Loaded = lazy(async () => ({ default: await load() }));
  const waiting = (
    <Screen title="">
      <Skeleton />
    </Screen>
  );
  return function OnDemand() {
    return (
      <Suspense fallback={waiting}>
        <Loaded />
      </Suspense>
    );
  };
}
