import { device } from '../device';

const MOST_IN_A_VALUE = 2_000_000;
const MOST_IN_ALL = 6_000_000;

/** One transaction, in which text becomes UTF-8. */
async function multiSet(pairs: [string, string][]) {
  for (const [key, value] of pairs) device.beforeStorage('write', key, value);
  const values = [...new Map([...device.storage, ...pairs]).values()];
  if (values.reduce((sum, each) => sum + Buffer.byteLength(each), 0) > MOST_IN_ALL)
    throw new Error('database or disk is full');
  for (const [key, value] of pairs) device.storage.set(key, Buffer.from(value).toString());
}

/** AsyncStorage with Android's limits. */
export const asyncStorage = {
  getItem: async (key: string) => {
    device.beforeStorage('read', key);
    const value = device.storage.get(key) ?? null;
    if (value && Buffer.byteLength(value) > MOST_IN_A_VALUE)
      throw new Error('Row too big to fit into CursorWindow');
    return value;
  },
  setItem: (key: string, value: string) => multiSet([[key, value]]),
  multiSet,
  removeItem: async (key: string) => {
    device.beforeStorage('write', key);
    device.storage.delete(key);
  },
  getAllKeys: async () => [...device.storage.keys()],
};

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
}

class Directory extends Entry {
  private get paths() {
    return [...device.files.keys()].filter((path) => path.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.paths.length > 0;
  }
  create() {}
  delete() {
    this.paths.forEach((path) => device.files.delete(path));
  }
}

class File extends Entry {
  get exists() {
    return device.files.has(this.uri);
  }
  create() {
    this.write('');
  }
  write(text: string) {
    device.beforeStorage('write', this.uri, text);
    device.files.set(this.uri, text);
  }
  async text() {
    device.beforeStorage('read', this.uri);
    return device.files.get(this.uri);
  }
  delete() {
    device.beforeStorage('write', this.uri);
    device.files.delete(this.uri);
  }
  rename(name: string) {
    const target = this.uri.slice(0, -this.name.length) + name;
    device.beforeStorage('write', target);
    if (device.files.has(target)) throw new Error('The destination already exists');
    device.files.set(target, device.files.get(this.uri)!);
    device.files.delete(this.uri);
    this.uri = target;
  }
}

export const fileSystem = {
  Directory,
  File,
  Paths: { cache: new Directory('cache'), document: new Directory('documents') },
};

export const secureStore = {
  getItemAsync: async (key: string) => device.secrets.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void device.secrets.set(key, value),
  deleteItemAsync: async (key: string) => void device.secrets.delete(key),
};
