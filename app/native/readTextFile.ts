/** Uses XMLHttpRequest, because a local URI may have no HTTP status and `fetch` requires one. */
function loadBlob(uri: string): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.onload = () => resolve(request.response);
    request.onerror = () => reject(new Error(`Cannot open ${uri}`));
    request.open('GET', uri);
    // Android reads a local URI only for this response type.
    request.responseType = 'blob';
    request.send();
  });
}

/** Reads a `file:` or `content:` URI as UTF-8. */
export async function readTextFile(uri: string): Promise<string> {
  const blob = await loadBlob(uri);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(new Error(`Cannot read ${uri} as text`));
    reader.readAsText(blob);
  });
}
