// As much of expo-file-system as the app uses, over a map from address to content.
const disk = new Map();
const Paths = { document: 'file:///app-1/documents' };
const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

class File {
  constructor(...parts) {
    this.uri = join(parts);
    this.name = this.uri.split('/').pop();
  }
  get exists() {
    return disk.has(this.uri);
  }
  text = async () => disk.get(this.uri);
  write = (content) => disk.set(this.uri, content);
  delete = () => disk.delete(this.uri);
  async move(target) {
    target.write(disk.get(this.uri));
    this.delete();
  }
}

class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list = () => [...disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
}

module.exports = { disk, Paths, File, Directory };
