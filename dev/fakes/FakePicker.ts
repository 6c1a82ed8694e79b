import type { DocumentPicker, PhotoPicker, PickResult } from '@/context';

export class FakePicker implements PhotoPicker, DocumentPicker {
  result: PickResult = { status: 'cancelled' };

  /** Makes each later pick return a file called `name`. */
  selectFile(name: string, mimeType: string): void {
    const uri = `file:///picked/${name}`;
    this.result = { status: 'picked', file: { uri, name, mimeType, formDataValue: { uri, name, type: mimeType } } };
  }

  async pickPhoto(): Promise<PickResult> {
    return this.result;
  }

  async pickSpreadsheet(): Promise<PickResult> {
    return this.result;
  }
}
