import type { SharedFile, Sharing } from '@/context';

import { Observable } from './Observable';

export class FakeSharing implements Sharing {
  readonly texts = new Observable<string[]>([]);
  readonly files = new Observable<SharedFile[]>([]);

  async shareText(text: string): Promise<void> {
    this.texts.set([...this.texts.get(), text]);
  }

  async shareFile(file: SharedFile): Promise<void> {
    this.files.set([...this.files.get(), file]);
  }
}
