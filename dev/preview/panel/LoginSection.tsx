import { type ReactElement, useEffect, useState } from 'react';

import { API_URL, requestJson } from '../devServer';

interface DemoLogin {
  phone: string;
  name: string;
  role: string;
  storeName: string;
}

interface LoginSectionProps {
  onSignIn(phone: string): void;
  onRestart(): void;
  onReinstall(): void;
}

export function LoginSection({ onSignIn, onRestart, onReinstall }: LoginSectionProps): ReactElement {
  const [logins, setLogins] = useState<DemoLogin[] | null>([]);

  useEffect(() => {
    requestJson<{ items: DemoLogin[] }>('/dev/logins').then(
      ({ items }) => setLogins(items),
      () => setLogins(null)
    );
  }, []);

  return (
    <section>
      <h2>Test logins</h2>
      {!logins && <p>The server at {API_URL} does not answer. Start it, then reload this page.</p>}
      <div className="buttons">
        {logins?.map(({ phone, name, role, storeName }) => (
          <button key={phone} onClick={() => onSignIn(phone)}>
            {storeName}
            <small>
              {name} · {role} · {phone}
            </small>
          </button>
        ))}
      </div>
      <p>Any other mobile number opens a new store. Its code appears on the phone.</p>
      <div className="buttons">
        <button onClick={onRestart}>Restart the app</button>
        <button onClick={onReinstall}>Reinstall the app</button>
      </div>
    </section>
  );
}
