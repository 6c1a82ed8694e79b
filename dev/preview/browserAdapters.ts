import type { KeyValueStorage, PickedFile, PickResult } from '@/context';

export function createBrowserStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.oncancel = () => resolve(undefined);
    input.onchange = () => resolve(input.files?.[0]);
    input.click();
  });
}

function toPickedFile(file: File): PickedFile {
  return { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, formDataValue: file };
}

export async function pickBrowserFile(accept: string): Promise<PickResult> {
  const file = await chooseFile(accept);
  return file ? { status: 'picked', file: toPickedFile(file) } : { status: 'cancelled' };
}

export async function pickBrowserTextFile(): Promise<string | null> {
  const file = await chooseFile('.pem,.txt,.key');
  return file ? file.text() : null;
}

/** Draws an orange on a plain background, as the fake camera's photo. */
export async function drawPhoto(): Promise<PickedFile> {
  const canvas = new OffscreenCanvas(600, 600);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = '#FFF4E5';
  context.fillRect(0, 0, 600, 600);
  context.fillStyle = '#F28C1B';
  context.fill(new Path2D('M110 330a190 180 0 1 0 380 0a190 180 0 1 0-380 0'));
  context.fillStyle = '#3E9B4F';
  context.fill(new Path2D('M300 165q20-95 135-75q-25 95-135 75'));
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return toPickedFile(new File([blob], 'photo.jpg', { type: blob.type }));
}
