/** The batch methods of AsyncStorage 2.2.0 on a phone. */
export function createAsyncStorageDouble() {
  const values = new Map();
  return {
    clear: async () => values.clear(),
    getAllKeys: async () => Array.from(values.keys()).reverse(),
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet(entries) {
      if (entries.length === 0)
        throw new Error('Expected array of key-value pairs as first argument to multiSet');
      return Promise.resolve(entries.forEach(([key, value]) => values.set(key, value)));
    },
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** `File` and `Directory` of expo-file-system 57. As on a phone, `write` truncates and is not atomic. */
export function createFileSystemDouble() {
  const disk = { files: new Map(), directories: new Set(['file:///documents']), onPartialWrite() {} };

  class Entry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }

    get name() {
      return this.uri.slice(this.uri.lastIndexOf('/') + 1);
    }

    get parentUri() {
      return this.uri.slice(0, this.uri.lastIndexOf('/'));
    }
  }

  class File extends Entry {
    get exists() {
      return disk.files.has(this.uri);
    }

    get size() {
      return disk.files.get(this.uri)?.bytes.length ?? 0;
    }

    get lastModified() {
      return disk.files.get(this.uri)?.modifiedAt ?? null;
    }

    async bytes() {
      return this.#requireContent().bytes.slice();
    }

    write(bytes) {
      if (!disk.directories.has(this.parentUri))
        throw new Error(`Directory ${this.parentUri} does not exist`);
      disk.files.set(this.uri, { bytes: bytes.slice(0, bytes.length / 2), modifiedAt: Date.now() });
      disk.onPartialWrite();
      disk.files.set(this.uri, { bytes: bytes.slice(), modifiedAt: Date.now() });
    }

    moveSync(destination, { overwrite = false } = {}) {
      if (destination.exists && !overwrite) throw new Error(`File ${destination.uri} already exists`);
      disk.files.set(destination.uri, this.#requireContent());
      this.delete();
      this.uri = destination.uri;
    }

    delete() {
      this.#requireContent();
      disk.files.delete(this.uri);
    }

    #requireContent() {
      if (!this.exists) throw new Error(`File ${this.uri} does not exist`);
      return disk.files.get(this.uri);
    }
  }

  class Directory extends Entry {
    create({ idempotent = false } = {}) {
      if (disk.directories.has(this.uri) && !idempotent)
        throw new Error(`Directory ${this.uri} already exists`);
      disk.directories.add(this.uri);
    }

    list() {
      return Array.from(disk.files.keys(), (uri) => new File(uri)).filter(
        (file) => file.parentUri === this.uri,
      );
    }
  }

  return { File, Directory, Paths: { document: new Directory('file:///documents') }, disk };
}
