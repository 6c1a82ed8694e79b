import { createRoot } from 'react-dom/client';

import { App } from '@/App';

import { writeStoredSession } from '../fakes';
import { createPreviewPhone } from './createPreviewPhone';
import { requestSession } from './devServer';

const phone = createPreviewPhone();
window.phone = phone;

/** `phone.html?signIn=<phone number>` opens the app signed in. The parameter is removed so that a reload keeps the state. */
async function applySignInParameter(): Promise<void> {
  const url = new URL(location.href);
  const phoneNumber = url.searchParams.get('signIn');
  if (phoneNumber) {
    const { token, session } = await requestSession(phoneNumber);
    await writeStoredSession(phone.services, token, session);
    url.searchParams.delete('signIn');
    history.replaceState(null, '', url);
  }
}

await Promise.all([applySignInParameter(), ...[...document.fonts].map((font) => font.load())]);
createRoot(document.getElementById('root') as HTMLElement).render(<App services={phone.services} />);
