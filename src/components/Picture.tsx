import { useState, type ReactNode } from 'react';
import { Image, type ImageStyle, type StyleProp } from 'react-native';

interface Props {
  uri: string | null;
  style: StyleProp<ImageStyle>;
  /** Shown when there is no picture or it fails to load. */
  fallback?: ReactNode;
}

export function Picture({ uri, style, fallback }: Props) {
  const [brokenUri, setBrokenUri] = useState<string | null>(null);
  if (!uri || uri === brokenUri) {
    return fallback;
  }
  return (
    <Image
      source={{ uri }}
      style={style}
      fadeDuration={0}
      resizeMethod="resize"
      onError={() => setBrokenUri(uri)}
    />
  );
}
