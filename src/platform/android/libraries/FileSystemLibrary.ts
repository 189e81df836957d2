import type * as FileSystem from 'react-native-fs';

/** The part of react-native-fs that the app uses. Each path may also be a `file://` URI. */
export type FileSystemLibrary = Pick<
  typeof FileSystem,
  | 'CachesDirectoryPath'
  | 'copyFile'
  | 'exists'
  | 'mkdir'
  | 'moveFile'
  | 'unlink'
>;
