export const CACHE = 'file:///cache/'
const DOCUMENTS = 'file:///documents/'

// What java.net.URI accepts.
const VALID_URI = /^file:\/\/([\w\-.!~*'(),;:@&=+$/]|%[\dA-F]{2})+$/i

export const files = {
  /** Contents by URI. A folder's URI ends in a slash. */
  state: () => ({
    files: new Map([
      [CACHE, null],
      [DOCUMENTS, null],
    ]),
  }),

  modules({ files }, app) {
    const parentOf = uri => uri.replace(/[^/]+\/?$/, '')

    function put(uri, content, mayExist) {
      const name = decodeURIComponent(uri.slice(parentOf(uri).length))
      if (Buffer.byteLength(name) > 255) throw new Error('File name too long')
      if (!files.has(parentOf(uri))) throw new Error(`No folder for ${uri}`)
      if (files.has(uri) && !mayExist) throw new Error(`${uri} already exists`)
      files.set(uri, content)
    }

    function read(uri) {
      if (!files.has(uri)) throw new Error(`No such file: ${uri}`)
      return files.get(uri)
    }

    class Entry {
      constructor(uri) {
        this.uri = uri
      }
      validatePath() {
        if (!VALID_URI.test(this.uri)) throw new Error(`Illegal character in path: ${this.uri}`)
      }
      get exists() {
        return files.has(this.uri)
      }
    }

    class FileSystemFile extends Entry {
      create({ overwrite } = {}) {
        put(this.uri, Buffer.alloc(0), overwrite)
      }
      write(content) {
        put(this.uri, Buffer.from(content), true)
      }
      async bytes() {
        return app.global.Uint8Array.from(read(this.uri))
      }
      async text() {
        return String(read(this.uri))
      }
      async move({ uri }, { overwrite } = {}) {
        put(uri, read(this.uri), overwrite)
        this.delete()
        this.uri = uri
      }
      delete() {
        read(this.uri)
        files.delete(this.uri)
      }
    }

    class FileSystemDirectory extends Entry {
      constructor(uri) {
        super(uri.replace(/\/?$/, '/'))
      }
      create({ idempotent, intermediates } = {}) {
        const parent = new FileSystemDirectory(parentOf(this.uri))
        if (intermediates && !parent.exists) parent.create({ intermediates })
        put(this.uri, null, idempotent)
      }
      listAsRecords() {
        read(this.uri)
        const inside = [...files.keys()].filter(uri => parentOf(uri) === this.uri)
        return inside.map(uri => ({ uri, isDirectory: uri.endsWith('/') }))
      }
      delete() {
        read(this.uri)
        for (const uri of files.keys()) if (uri.startsWith(this.uri)) files.delete(uri)
      }
    }

    return {
      FileSystem: {
        FileSystemFile,
        FileSystemDirectory,
        cacheDirectory: CACHE,
        documentDirectory: DOCUMENTS,
      },
    }
  },
}
