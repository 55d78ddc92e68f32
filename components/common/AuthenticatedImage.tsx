import { Image, type ImageContentFit } from 'expo-image';
import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useRefetchOnSync } from '@/hooks/useConnection';

interface AuthenticatedImageProps {
  path: string;
  /** Only a public photo may be written to the disk cache. */
  isPublic?: boolean;
  contentFit?: ImageContentFit;
}

/** Fills its parent with an image from the API. The token travels in a header, never in the URL. */
export function AuthenticatedImage({
  path,

  isPublic,
  contentFit,
}: AuthenticatedImageProps): ReactNode {
  const { apiUrl, tokenManager } = useServices();
  const accessToken = useSyncExternalStore(tokenManager.subscribe, tokenManager.getTokens)?.accessToken;
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  useRefetchOnSync(() => hasFailed && setAttemptCount(attemptCount + 1));

  const handleError = (): void => {
    setHasFailed(true);
    // If the token has expired, its replacement loads the image again.
    void tokenManager.getValidAccessToken();
  };
  return (
    <Image
      key={attemptCount}
      accessibilityLabel=""
      draggable={false}
      source={{ uri: apiUrl + path, headers: { Authorization: `Bearer ${accessToken}` } }}
      recyclingKey={path}
      cachePolicy={isPublic ? 'memory-disk' : 'memory'}
      contentFit={contentFit}
      contentPosition={{ top: '25%', left: '50%' }}
      onLoad={() => setHasFailed(false)}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}
