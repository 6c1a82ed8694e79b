import type { ReactElement } from 'react';

import type { PreviewPhone } from '../createPreviewPhone';
import { useObservable } from './useObservable';

export function SharedItemsSection({ sharing }: Pick<PreviewPhone, 'sharing'>): ReactElement {
  const lastText = useObservable(sharing.texts).at(-1);
  const files = useObservable(sharing.files);
  return (
    <section>
      <h2>Share sheet</h2>
      {!lastText && files.length === 0 && <p>Text and files that the app shares appear here.</p>}
      {lastText && <pre>{lastText}</pre>}
      {files.map(({ name, mimeType, base64 }, index) => (
        <p key={index}>
          <a download={name} href={`data:${mimeType};base64,${base64}`}>
            {name}
          </a>
        </p>
      ))}
    </section>
  );
}
