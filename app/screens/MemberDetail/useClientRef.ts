import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

/** Returns one `clientRef` for the life of the component, so that a retry after a lost reply changes nothing twice. */
export function useClientRef(): string {
  return useState(() => generateUuid())[0];
}
