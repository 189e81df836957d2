import type { FileStorage } from '../../src/platform/storage';

const UNDECODABLE_IMAGE_URI = 'data:image/jpeg;base64,';
const SHARE_DIRECTORY_URI = 'file:///cache/share';

/** The content of an image file is a data URI. */
export class FakeFileStorage implements FileStorage {
  isDiskFull = false;
  /** Content by path, in app storage. */
  files: Record<string, string> = {};
  /** Content by URI, in the cache directory. */
  readonly temporaryFiles: Record<string, string> = {};
  private temporaryFileCount = 0;

  async importFile(temporaryUri: string, fileName: string): Promise<string> {
    const content = this.temporaryFiles[temporaryUri];
    delete this.temporaryFiles[temporaryUri];
    if (content === undefined) {
      throw new Error(`Cannot read temporaryUri ${temporaryUri}: ENOENT`);
    }
    return this.writeFile(fileName, content);
  }

  async deleteFile(filePath: string): Promise<void> {
    delete this.files[filePath];
    delete this.temporaryFiles[SHARE_DIRECTORY_URI + filePath];
  }

  async hasFile(filePath: string): Promise<boolean> {
    return filePath in this.files;
  }

  getImageUri(filePath: string): string {
    return this.files[filePath] ?? UNDECODABLE_IMAGE_URI;
  }

  listFilePaths(): string[] {
    return Object.keys(this.files);
  }

  /** Writes directly to app storage and returns the path. */
  writeFile(fileName: string, content: string): string {
    const filePath = `/files/${fileName}`;
    this.requireFreeSpace(filePath);
    this.files[filePath] = content;
    return filePath;
  }

  /** Writes to the cache directory, as a picker or the camera does, and returns the URI. */
  createTemporaryFile(content: string): string {
    this.temporaryFileCount += 1;
    const uri = `file:///cache/${this.temporaryFileCount}`;
    this.requireFreeSpace(uri);
    this.temporaryFiles[uri] = content;
    return uri;
  }

  /** Replaces the cache copies of the previous share with copies of `filePaths`. */
  createShareCopies(filePaths: string[]): void {
    Object.keys(this.temporaryFiles)
      .filter(uri => uri.startsWith(SHARE_DIRECTORY_URI))
      .forEach(uri => delete this.temporaryFiles[uri]);
    for (const filePath of filePaths) {
      if (!(filePath in this.files)) {
        throw new Error(`Cannot copy filePath ${filePath}: ENOENT`);
      }
      const uri = SHARE_DIRECTORY_URI + filePath;
      this.requireFreeSpace(uri);
      this.temporaryFiles[uri] = this.files[filePath];
    }
  }

  private requireFreeSpace(destination: string): void {
    if (this.isDiskFull) {
      throw new Error(`Cannot write ${destination}: ENOSPC`);
    }
  }
}
