import { type ReactElement, useEffect, useState } from 'react';

import type { PreviewPhone } from '../createPreviewPhone';
import { fetchStoreCodes, PAYMENT_CODES, type SampleCode, UNKNOWN_BARCODE } from './sampleCodes';
import { useObservable } from './useObservable';

export function CameraSection({ phone }: { phone: PreviewPhone }): ReactElement {
  const { camera } = phone;
  const isDenied = useObservable(camera.permission) === 'denied';
  const isScanning = useObservable(camera.activeListener) !== null;
  const [storeCodes, setStoreCodes] = useState<SampleCode[]>([]);

  useEffect(() => {
    if (isScanning) {
      fetchStoreCodes(phone).then(setStoreCodes, () => setStoreCodes([]));
    }
  }, [isScanning, phone]);

  function renderCodeButtons(samples: SampleCode[]): ReactElement {
    return (
      <div className="buttons">
        {samples.map(({ label, code }) => (
          <button key={code} disabled={!isScanning} onClick={() => camera.scan(code)}>
            {label}
            <small>{code}</small>
          </button>
        ))}
      </div>
    );
  }

  return (
    <section>
      <h2>Camera</h2>
      <label>
        <input
          type="checkbox"
          checked={isDenied}
          onChange={() => camera.permission.set(isDenied ? 'granted' : 'denied')}
        />
        Deny the permission
      </label>
      <p>{isScanning ? 'Click a code to show it to the camera.' : 'Open a scanner in the app to use these codes.'}</p>
      <h3>Barcodes</h3>
      {renderCodeButtons([...storeCodes, UNKNOWN_BARCODE])}
      <h3>Payment codes</h3>
      {renderCodeButtons(PAYMENT_CODES)}
    </section>
  );
}
