import { Image, type ImageProps } from 'expo-image';
import { apiUrl, authHeaders } from '@/services/api';

/** A picture from an API path that needs the session. It stays off the disk, since phones are shared. */
export function PrivateImage({ path, label, ...props }: { path: string; label: string } & Omit<ImageProps, 'source'>) {
  return (
    <Image
      source={{ uri: apiUrl(path), headers: authHeaders() }}
      cachePolicy="memory"
      recyclingKey={path}
      alt={label}
      accessibilityLabel={label}
      {...props}
    />
  );
}
