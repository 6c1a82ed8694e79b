/** Expands a 16-bit UUID such as `18f0` with the Bluetooth base UUID. */
export function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}
