// The native half of React Native's XMLHttpRequest, Blob and FileReader. It reaches only the shop.
const { AbortController, Blob, fetch, FormData, newNetworkAddress, shop } = global.outside;

export class Network {
  /** The headers that an HTTP cache would add to an answer, by its address. */
  storedHeaders = (_url) => ({});
  private address = newNetworkAddress();
  private underway = new Map();
  private blobs = new Map();

  constructor(private device) {}

  /** Gives this launch's React Native its native modules and its globals. */
  install() {
    const { DeviceEventEmitter, NativeModules, Platform } = require('react-native');
    const send = (id, request) =>
      this.send(id, request, (event, ...facts) => DeviceEventEmitter.emit(event, [id, ...facts]));
    let lastId = 0;

    NativeModules.Networking.sendRequest = Platform.select({
      android(method, url, id, headers, data, responseType) {
        const formData = data.formData?.map((part) => ({
          ...part,
          headers: Object.fromEntries(part.headers),
        }));
        const request = { method, url, responseType, data: { ...data, formData } };
        void send(id, { ...request, headers: Object.fromEntries(headers) });
      },
      ios(request, onSent) {
        onSent(++lastId);
        void send(lastId, request);
      },
    });
    NativeModules.Networking.abortRequest = (id) => this.underway.get(id)?.abort();
    NativeModules.FileReaderModule = {
      readAsDataURL: async ({ blobId, type }) =>
        `data:${type};base64,${this.blobs.get(blobId).toString('base64')}`,
    };

    for (const path of [
      'Blob/Blob',
      'Blob/FileReader',
      'Network/FormData',
      'Network/XMLHttpRequest',
    ]) {
      global[path.split('/')[1]] = require(`react-native/Libraries/${path}`).default;
    }
    jest.requireActual('expo/src/winter/FormData').installFormDataPatch(global.FormData);
  }

  hangUp() {
    this.underway.forEach((request) => request.abort());
    this.underway = new Map();
  }

  private bodyOf({ string, formData }) {
    if (!formData) return string;
    const form = new FormData();
    for (const { fieldName, uri, headers } of formData) {
      const [, name] = /filename="(.+)"/.exec(headers['content-disposition']) ?? [];
      const type = headers['content-type'];
      // Android refuses a file with no type, and the shop reads a part with no name as text.
      if (!type || !name) throw new Error('A file part needs a type and a name.');
      form.append(fieldName, new Blob([this.device.files.read(uri)], { type }), name);
    }
    return form;
  }

  private async send(id, { method, url, headers, data, responseType }, emit) {
    const { signal } = this.underway.set(id, new AbortController()).get(id);
    try {
      await null;
      if (!url.startsWith(`${shop.url}/`)) throw new Error(`No route to ${url}`);
      const sent = { ...headers, 'x-forwarded-for': this.address };
      // Both systems write this header themselves, with the boundary.
      if (data.formData) delete sent['content-type'];
      const response = await fetch(url, { method, headers: sent, body: this.bodyOf(data), signal });
      const bytes = Buffer.from(await response.arrayBuffer());
      const answered = { ...Object.fromEntries(response.headers), ...this.storedHeaders(url) };
      if (data.formData) emit('didSendNetworkData', 1, 1);
      emit('didReceiveNetworkResponse', response.status, answered, url);
      emit(
        'didReceiveNetworkData',
        responseType === 'blob' ? this.keepBlob(bytes, answered['content-type']) : String(bytes),
      );
      emit('didCompleteNetworkResponse', null, false);
    } catch (error) {
      if (!signal.aborted) emit('didCompleteNetworkResponse', String(error), false);
    }
  }

  private keepBlob(bytes, type) {
    const blobId = `blob-${this.blobs.size}`;
    this.blobs.set(blobId, bytes);
    return { blobId, offset: 0, size: bytes.length, type };
  }
}
