import type { Day } from '@/shared/calendar';

/** A figure that amendments have changed. `changes` is in chronological order. */
export type Dated<Value> = { initial: Value; changes: readonly { from: Day; value: Value }[] };

export function getValueOn<Value>(dated: Dated<Value>, day: Day): Value {
  const change = dated.changes.findLast(({ from }) => from <= day);
  return change === undefined ? dated.initial : change.value;
}

export function getChangeDays(dated: Dated<unknown>): Day[] {
  return dated.changes.map(({ from }) => from);
}

export function getAllValues<Value>(dated: Dated<Value>): Value[] {
  return [dated.initial, ...dated.changes.map(({ value }) => value)];
}
