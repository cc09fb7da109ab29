import type { ReactElement } from 'react';

import { Group } from '@/components/Card';
import { Fact } from '@/components/Fact';

export type Facts = (readonly [label: string, value: string | false | null])[];

/** What the computer did not record is left out, and so is a group with nothing in it. */
export function FactGroup({ title, facts }: { title: string; facts: Facts }): ReactElement | null {
  const rows = facts.flatMap(([label, value]) =>
    value ? <Fact key={label} label={label} value={value} /> : [],
  );
  return rows.length > 0 ? <Group title={title}>{rows}</Group> : null;
}
