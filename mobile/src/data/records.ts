import type { Entity, Records, User } from '@godwit/core/records';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useData } from './context';

const LEAVING_MS = 600;

/** Every living record of an entity, unsent changes included, in no order. The array stays the same until one changes. */
export function useRecords<E extends Entity>(entity: E): readonly Records[E][] {
  const { engine, subscribe } = useData();
  return useSyncExternalStore(subscribe, () => engine.list(entity));
}

export function useRecord<E extends Entity>(entity: E, id: string | null | undefined): Records[E] | undefined {
  const { engine, subscribe } = useData();
  return useSyncExternalStore(subscribe, () => (id ? engine.find(entity, id) : undefined));
}

/** The record that a screen is about. Once deleted it lingers a moment, so that the screen can leave without going blank. */
export function useOpenRecord<E extends Entity>(entity: E, id: string | undefined): Records[E] | undefined {
  const record = useRecord(entity, id);
  const [last, setLast] = useState(record);
  if (record && record !== last) setLast(record);
  useEffect(() => {
    if (record) return undefined;
    const timer = setTimeout(() => setLast(undefined), LEAVING_MS);
    return () => clearTimeout(timer);
  }, [record]);
  return record ?? (last?.id === id ? last : undefined);
}

export function useProfile(): User {
  return useRecord('users', useData().userId) as User;
}
