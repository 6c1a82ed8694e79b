import type { ReactElement } from 'react';

import type { FakeScale, FakeScaleStatus } from '../FakeScale';
import { PowerSwitch, Select } from './controls';
import { usePeripheral } from './usePeripheral';

const PRESET_GRAMS = [0, 456, 1250, -20];
const MAX_GRAMS = 15_000;
const STATUS_LABELS: Record<FakeScaleStatus, string> = {
  stable: 'Stable',
  unstable: 'Unstable',
  overload: 'Overload',
  silent: 'Sends nothing',
};

export function ScaleSection({ scale }: { scale: FakeScale }): ReactElement {
  usePeripheral(scale);
  return (
    <section className="hardware">
      <h2>Scale</h2>
      <PowerSwitch peripheral={scale} />
      <label>
        Weight
        <input
          type="range"
          max={MAX_GRAMS}
          value={scale.weightGrams}
          onChange={(event) => scale.setWeight(event.target.valueAsNumber, scale.status)}
        />
        {scale.weightGrams} g
      </label>
      <div className="presets">
        {PRESET_GRAMS.map((grams) => (
          <button key={grams} onClick={() => scale.setWeight(grams)}>
            {grams} g
          </button>
        ))}
      </div>
      <Select
        label="Reading"
        labelsByValue={STATUS_LABELS}
        value={scale.status}
        onChange={(status) => scale.setWeight(scale.weightGrams, status)}
      />
    </section>
  );
}
