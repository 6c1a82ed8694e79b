import { DetailRow } from '@/components';

/** A label and its value. A row with a falsy value is left out. */
export type OptionalRow = readonly [label: string, value: string | false | null];

export function OptionalRows({ rows }: { rows: readonly OptionalRow[] }) {
  return rows.map(([label, value], index) => !!value && <DetailRow key={index} label={label} value={value} />);
}
