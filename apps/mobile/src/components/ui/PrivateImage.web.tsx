import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, useMemo } from 'react';
import { apiUrl, authHeaders } from '@/services/api';

/** A browser's image cannot send the session's header, so its bytes are fetched first. */
export function PrivateImage({ path, label, ...props }: { path: string; label: string } & Omit<ImageProps, 'source'>) {
  const { data: blob } = useQuery({
    queryKey: ['image', path],
    queryFn: async () => (await axios.get<Blob>(apiUrl(path), { headers: authHeaders(), responseType: 'blob' })).data,
    staleTime: 'static',
  });
  const uri = useMemo(() => blob && URL.createObjectURL(blob), [blob]);
  useEffect(() => () => void (uri && URL.revokeObjectURL(uri)), [uri]);
  return <Image source={uri} alt={label} accessibilityLabel={label} {...props} />;
}
