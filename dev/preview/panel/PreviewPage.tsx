import { type ReactElement, useRef, useState } from 'react';

import { HardwarePanel } from '../../bluetooth/panel/HardwarePanel';
import type { PreviewPhone } from '../createPreviewPhone';
import { API_URL } from '../devServer';
import { CameraSection } from './CameraSection';
import { LoginSection } from './LoginSection';
import { NetworkSection } from './NetworkSection';
import { SharedItemsSection } from './SharedItemsSection';
import { SmsNotification } from './SmsNotification';

function buildPhoneUrl(params: Record<string, string> = {}): string {
  return `phone.html?${new URLSearchParams({ api: API_URL, ...params })}`;
}

/** The app runs in a frame, so that its window has a phone's dimensions. */
export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PreviewPhone>();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);

  function restartApp(params?: Record<string, string>): void {
    frameRef.current?.contentWindow?.location.replace(buildPhoneUrl(params));
    setIsDrawerOpen(false);
  }

  function reinstallApp(): void {
    localStorage.clear();
    restartApp();
  }

  return (
    <main>
      <div className="phone-frame">
        <iframe
          ref={frameRef}
          title="Kaizhang"
          src={buildPhoneUrl()}
          onLoad={(event) => setPhone(event.currentTarget.contentWindow?.phone)}
        />
        {phone && <SmsNotification lastSms={phone.lastSms} />}
      </div>
      <button className="drawer-toggle" aria-expanded={isDrawerOpen} onClick={() => setIsDrawerOpen(!isDrawerOpen)}>
        Developer
      </button>
      <aside className={isDrawerOpen ? 'panel open' : 'panel'} aria-label="Developer panel">
        <h1>Developer panel</h1>
        <LoginSection
          onSignIn={(signIn) => restartApp({ signIn })}
          onRestart={() => restartApp()}
          onReinstall={reinstallApp}
        />
        {phone && (
          <>
            <NetworkSection network={phone.network} />
            <CameraSection phone={phone} />
            <HardwarePanel bluetooth={phone.bluetooth} />
            <SharedItemsSection sharing={phone.sharing} />
          </>
        )}
      </aside>
    </main>
  );
}
