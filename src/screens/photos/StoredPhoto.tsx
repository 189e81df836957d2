import { useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useServices } from '../../services/ServicesContext';

interface StoredPhotoProps {
  filePath: string;
  /** The accessible name. Without it the photo is decorative. */
  label?: string;
  resizeMode: 'cover' | 'contain';
  /** Replaces the photo when its file is missing or cannot be decoded. */
  fallback: ReactElement;
}

/** A photo from app storage that fills its parent. */
export function StoredPhoto({
  filePath,
  label,
  resizeMode,
  fallback,
}: StoredPhotoProps): ReactElement {
  const { fileStorage } = useServices().platform;
  const [failedPath, setFailedPath] = useState<string | null>(null);
  if (failedPath === filePath) {
    return fallback;
  }
  return (
    <Image
      accessible={label !== undefined}
      role="img"
      aria-label={label}
      source={{ uri: fileStorage.getImageUri(filePath) }}
      resizeMode={resizeMode}
      onError={() => setFailedPath(filePath)}
      style={StyleSheet.absoluteFill}
    />
  );
}
