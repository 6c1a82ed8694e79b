import type { DocumentPicker, PhotoPicker, PickedFile, PickResult } from '@/context';

export function buildPickedFile(name: string, mimeType: string): PickedFile {
  const uri = `file:///picked/${name}`;
  return { uri, name, mimeType, formDataValue: { uri, name, type: mimeType } };
}

export class FakePicker implements PhotoPicker, DocumentPicker {
  result: PickResult = { status: 'cancelled' };
  text: string | null = null;

  /** Makes each later pick return a file called `name`. */
  selectFile(name: string, mimeType: string): void {
    this.result = { status: 'picked', file: buildPickedFile(name, mimeType) };
  }

  async pickPhoto(): Promise<PickResult> {
    return this.result;
  }

  async pickTextFile(): Promise<string | null> {
    return this.text;
  }

  async pickSpreadsheet(): Promise<PickResult> {
    return this.result;
  }
}
