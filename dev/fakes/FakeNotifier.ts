import type { Notifier, NotifierMessage, Unsubscribe } from '@/context';

import { Observable } from './Observable';

export class FakeNotifier implements Notifier {
  registrationCount = 0;
  private readonly lastMessage = new Observable<NotifierMessage>({ topic: 'ready' });

  register(): Unsubscribe {
    this.registrationCount += 1;
    return () => {
      this.registrationCount -= 1;
    };
  }

  onMessage(listener: (message: NotifierMessage) => void): Unsubscribe {
    return this.lastMessage.subscribe(listener);
  }

  emitTopic(topic: string): void {
    this.lastMessage.set({ topic });
  }
}
