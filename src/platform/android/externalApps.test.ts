import { createAndroidExternalApps } from './externalApps';

function createFixture() {
  const open = jest.fn().mockResolvedValue({ success: true, message: 'OK' });
  const fileSystem = {
    CachesDirectoryPath: '/cache',
    exists: jest.fn(async () => false),
    copyFile: jest.fn(),
    mkdir: jest.fn(),
    moveFile: jest.fn(),
    unlink: jest.fn(),
  };
  const externalApps = createAndroidExternalApps(
    () => ({ open }),
    () => fileSystem,
    { openURL: jest.fn() },
  );

  function shareImages(...imagePaths: string[]) {
    return externalApps.shareContent({
      subject: 'Theft kit',
      text: 'IMEI',
      imagePaths,
    });
  }

  return { open, fileSystem, shareImages };
}

it('shares only the text when imagePaths is empty', async () => {
  const { open, shareImages } = createFixture();
  await shareImages();
  expect(open).toHaveBeenCalledWith({
    title: 'Theft kit',
    subject: 'Theft kit',
    message: 'IMEI',
    failOnCancel: false,
  });
});

it('shares the cache copy of one image as url', async () => {
  const { open, fileSystem, shareImages } = createFixture();
  await shareImages('/media/a.jpg');
  expect(fileSystem.copyFile).toHaveBeenCalledWith(
    '/media/a.jpg',
    '/cache/share/a.jpg',
  );
  expect(open.mock.lastCall[0].url).toBe('file:///cache/share/a.jpg');
});

it('shares several images as urls', async () => {
  const { open, shareImages } = createFixture();
  await shareImages('/media/a.jpg', '/media/b.jpg');
  expect(open.mock.lastCall[0].urls).toEqual([
    'file:///cache/share/a.jpg',
    'file:///cache/share/b.jpg',
  ]);
});

it('deletes the copies of the previous share', async () => {
  const { fileSystem, shareImages } = createFixture();
  fileSystem.exists.mockResolvedValue(true);
  await shareImages();
  expect(fileSystem.unlink).toHaveBeenCalledWith('/cache/share');
});

it('resolves false when the owner dismisses the sheet', async () => {
  const { open, shareImages } = createFixture();
  open.mockResolvedValue({ success: false, message: 'CANCELED' });
  expect(await shareImages()).toBe(false);
});

it('rejects without opening the sheet when a copy fails', async () => {
  const { open, fileSystem, shareImages } = createFixture();
  fileSystem.copyFile.mockRejectedValue(new Error('ENOSPC'));
  await expect(shareImages('/media/a.jpg')).rejects.toThrow('ENOSPC');
  expect(open).not.toHaveBeenCalled();
});
