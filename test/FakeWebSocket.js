/** Replaces the global WebSocket. A test plays the server through the `emit` methods. */
export class FakeWebSocket {
  static instances = [];

  static install() {
    FakeWebSocket.instances = [];
    global.WebSocket = FakeWebSocket;
  }

  static getLatest() {
    return FakeWebSocket.instances.at(-1);
  }

  isClosed = false;
  sentFrames = [];

  constructor(url, protocols, options) {
    this.url = url;
    this.headers = options.headers;
    FakeWebSocket.instances.push(this);
  }

  close() {
    this.isClosed = true;
  }

  send(data) {
    this.sentFrames.push(JSON.parse(data));
  }

  emitClose() {
    this.onclose({});
  }

  emitFrame(frame) {
    this.onmessage({ data: JSON.stringify(frame) });
  }

  emitOpen() {
    this.onopen({});
  }
}
