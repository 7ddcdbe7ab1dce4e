import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Picture } from '../common/interfaces/pictures';
import { radius } from '../common/theme';
import { themed } from '../common/theme/themed';
import { isPdfFile } from '../common/utils/pdfFile';
import { CoverImage } from './CoverImage';
import { Icon } from './Icon';
import { FileText, ImageOff } from './icons';
import { useOpened } from './useOpened';

export type OpenPicture = (name: string) => Promise<Picture | null>;

const release = (picture: Picture | null): void => picture?.release();

/** The address of a stored picture: undefined while it opens, and null if it is gone. */
export function usePictureUri(name: string, open: OpenPicture): string | null | undefined {
  const picture = useOpened(
    useCallback(() => open(name).catch(() => null), [name, open]),
    release,
  );
  return picture && picture.uri;
}

export const THUMBNAIL = { width: 56, height: 72 } as const;

/** The box of a thumbnail, which can hold an icon or a spinner instead. */
export function ThumbnailFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <View aria-hidden style={useStyles().frame}>
      {children}
    </View>
  );
}

interface ThumbnailProps {
  name: string;
  open: OpenPicture;
}

export function Thumbnail({ name, open }: ThumbnailProps): ReactNode {
  if (!isPdfFile(name)) return <PictureThumbnail name={name} open={open} />;
  return (
    <ThumbnailFrame>
      <Icon glyph={FileText} color="secondary" />
    </ThumbnailFrame>
  );
}

function PictureThumbnail({ name, open }: ThumbnailProps): ReactNode {
  const uri = usePictureUri(name, open);
  return (
    <ThumbnailFrame>
      {uri === null && <Icon glyph={ImageOff} color="failed" />}
      {uri && <CoverImage uri={uri} />}
    </ThumbnailFrame>
  );
}

const useStyles = themed((colors) => ({
  frame: {
    ...THUMBNAIL,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.small,
    borderColor: colors.separator,
    backgroundColor: colors.fill,
  },
}));
