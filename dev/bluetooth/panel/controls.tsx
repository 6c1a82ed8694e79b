import type { ReactElement } from 'react';

import type { FakePeripheral } from '../FakePeripheral';

interface SelectProps<Value extends string> {
  label: string;
  labelsByValue: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function Select<Value extends string>({
  label,
  labelsByValue,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(labelsByValue).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function PowerSwitch({ peripheral }: { peripheral: FakePeripheral }): ReactElement {
  const { advertisement, isConnected, isPoweredOn } = peripheral;
  return (
    <label>
      <input type="checkbox" checked={isPoweredOn} onChange={() => peripheral.setPoweredOn(!isPoweredOn)} />
      {advertisement.name} is on
      <small>{isConnected ? 'Connected' : 'Not connected. Pair it under More, Devices.'}</small>
    </label>
  );
}
