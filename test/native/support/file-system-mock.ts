// An in-memory version of the part of expo-file-system that the app uses.
export const Paths = { cache: { uri: "file:///cache" }, document: { uri: "file:///document" } };

export const fileContents = new Map<string, Buffer>();

function joinUri(segments) {
  return segments.map((segment) => segment.uri ?? segment).join("/");
}

function listFileUris(directoryUri) {
  return [...fileContents.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
}

export class Directory {
  uri: string;

  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return listFileUris(this.uri).length > 0;
  }

  create() {
    if (this.exists) throw new Error(`${this.uri} already exists.`);
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
    for (const uri of listFileUris(this.uri)) fileContents.delete(uri);
  }
}

export class File {
  uri: string;

  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return fileContents.has(this.uri);
  }

  get size() {
    return fileContents.get(this.uri).length;
  }

  write(content) {
    fileContents.set(this.uri, Buffer.from(content));
  }

  textSync() {
    return fileContents.get(this.uri).toString();
  }

  async bytes() {
    return fileContents.get(this.uri);
  }

  async move(destination) {
    if (destination.exists) throw new Error(`${destination.uri} already exists.`);
    destination.write(fileContents.get(this.uri));
    fileContents.delete(this.uri);
  }
}

export function resetFileSystem() {
  fileContents.clear();
}
