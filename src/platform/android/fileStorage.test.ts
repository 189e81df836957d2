import {
  createAndroidFileStorage,
  createShareCopies,
  type FileSystemLibrary,
} from './fileStorage';

const TEMPORARY_URI = 'file:///cache/photo.jpg';

function createFixture() {
  const paths = new Set([TEMPORARY_URI]);
  const fileSystem = {
    CachesDirectoryPath: '/cache',
    mkdir: jest.fn(),
    copyFile: async (_sourcePath, destinationPath) =>
      paths.add(destinationPath),
    exists: async (path: string) => paths.has(path),
    moveFile: jest.fn(async (sourcePath: string, destinationPath: string) => {
      paths.delete(sourcePath);
      paths.add(destinationPath);
    }),
    async unlink(path: string) {
      if (!paths.delete(path)) {
        throw new Error('File does not exist');
      }
    },
  };
  const fileStorage = createAndroidFileStorage(
    () => fileSystem as unknown as FileSystemLibrary,
    { getNoBackupDirectory: () => '/no_backup' },
  );
  return { fileStorage, fileSystem, paths };
}

it('importFile moves the file under the no-backup directory', async () => {
  const { fileStorage, paths } = createFixture();
  const filePath = await fileStorage.importFile(TEMPORARY_URI, 'a.jpg');
  expect(filePath).toBe('/no_backup/media/a.jpg');
  expect([...paths]).toEqual([filePath]);
});

it('importFile leaves neither file when the disk fills during a copy', async () => {
  const { fileStorage, fileSystem, paths } = createFixture();
  fileSystem.moveFile.mockImplementation(
    async (_sourcePath, destinationPath) => {
      paths.add(destinationPath);
      throw new Error('ENOSPC');
    },
  );
  await expect(fileStorage.importFile(TEMPORARY_URI, 'a.jpg')).rejects.toThrow(
    'ENOSPC',
  );
  expect(paths.size).toBe(0);
});

it('deleteFile resolves when the file does not exist', async () => {
  const { fileStorage } = createFixture();
  await expect(fileStorage.deleteFile('/missing.jpg')).resolves.toBeUndefined();
});

it('deleteFile also deletes the copy that was shared', async () => {
  const { fileStorage, fileSystem, paths } = createFixture();
  const filePath = await fileStorage.importFile(TEMPORARY_URI, 'a.jpg');
  await createShareCopies(fileSystem, [filePath]);
  await fileStorage.deleteFile(filePath);
  expect([...paths]).toEqual([]);
});

it('deleteFile keeps the shared copy of another file', async () => {
  const { fileStorage, fileSystem, paths } = createFixture();
  await createShareCopies(fileSystem, ['/media/a.jpg', '/media/b.jpg']);
  await fileStorage.deleteFile('/media/a.jpg');
  expect(paths).toContain('/cache/share/b.jpg');
});
