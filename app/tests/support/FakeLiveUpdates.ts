import { EventEmitter } from 'node:events';

/** Call emit(name, payload) to deliver a server event. */
export class FakeLiveUpdates extends EventEmitter {
  isOpen = false;
  lotArea = null;

  connect() {
    this.setConnected(true);
    return () => this.setConnected(false);
  }

  setConnected(isOpen) {
    this.isOpen = isOpen;
    this.emit(isOpen ? 'connect' : 'disconnect');
  }

  isConnected() {
    return this.isOpen;
  }

  subscribe(name, listener) {
    this.on(name, listener);
    return () => {
      this.off(name, listener);
    };
  }

  setLotArea(bbox) {
    this.lotArea = bbox;
  }
}
