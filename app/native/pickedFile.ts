import type { PickedFile } from '@/context';

export function createPickedFile(uri: string, name: string, mimeType: string): PickedFile {
  return { uri, name, mimeType, formDataValue: { uri, name, type: mimeType } };
}
