import { Image } from 'expo-image';
import { useLayoutEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { resolveImageUrl, type ImageSize } from '../../services/api/resolveImageUrl';
import { selectIsOnline } from '../../store/deviceSlice';
import { RADIUS } from '../../theme/metrics';
import { FallbackTile } from './FallbackTile';

/** What artwork stands for. `id` and `name` give the fallback tile its color and initials. */
export interface ArtworkSubject {
  id: string;
  name: string;
  imageUrl: string | null;
}

interface ArtworkProps extends ArtworkSubject, PropsWithChildren {
  /** Without it, the artwork fills the available width. */
  width?: number;
  aspectRatio?: number;
  shape?: keyof typeof BORDER_RADII;
  imageSize?: ImageSize;
  blurRadius?: number;
  /** Whether the fallback tile shows initials. */
  hasInitials?: boolean;
  style?: StyleProp<ViewStyle>;
  /** A stable callback: false while an image loads, true once it or the fallback is displayed. */
  onSettledChange?: (isSettled: boolean) => void;
}

const BORDER_RADII = { square: 0, rounded: RADIUS.control, circle: 999 };

/** An image, or the fallback tile when there is none or it cannot load. `children` lie on top. */
export function Artwork({
  id,
  name,
  imageUrl,
  width,
  aspectRatio = 1,
  shape = 'rounded',
  imageSize = 'list',
  blurRadius,
  hasInitials,
  style,
  onSettledChange,
  children,
}: ArtworkProps): ReactElement {
  const { baseUrl } = useServices().api;
  const isOnline = useAppSelector(selectIsOnline);
  // A failure counts only under the connectivity that it occurred in, so reconnecting retries.
  const [failures, setFailures] = useState({ isOnline, urls: [] as string[] });
  const failedUrls = failures.isOnline === isOnline ? failures.urls : [];

  // Offline, the list size is often cached when the detail size is not.
  const listUrl = imageUrl && resolveImageUrl(imageUrl, 'list', baseUrl);
  const preferredUrl = imageUrl && resolveImageUrl(imageUrl, imageSize, baseUrl);
  const url = [preferredUrl, listUrl].find(
    candidate => candidate && !failedUrls.includes(candidate),
  );

  useLayoutEffect(() => onSettledChange?.(!url), [onSettledChange, url]);

  return (
    <Frame
      style={[{ width: width ?? '100%', aspectRatio, borderRadius: BORDER_RADII[shape] }, style]}
    >
      {url ? (
        <Image
          alt=""
          source={url}
          placeholder={url === listUrl ? undefined : { uri: listUrl ?? undefined }}
          placeholderContentFit="cover"
          recyclingKey={id}
          cachePolicy="memory-disk"
          blurRadius={blurRadius}
          style={StyleSheet.absoluteFill}
          onDisplay={() => onSettledChange?.(true)}
          onError={() => setFailures({ isOnline, urls: [...failedUrls, url] })}
        />
      ) : (
        <FallbackTile id={id} name={blurRadius ? null : name} hasInitials={hasInitials} />
      )}
      {shape !== 'square' && (
        <Outline style={[StyleSheet.absoluteFill, { borderRadius: BORDER_RADII[shape] }]} />
      )}
      {children}
    </Frame>
  );
}

const Frame = styled.View`
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** Keeps the shape of an image whose edge has the background's color. */
const Outline = styled.View`
  border: ${StyleSheet.hairlineWidth}px solid ${({ theme }) => theme.colors.divider};
`;
