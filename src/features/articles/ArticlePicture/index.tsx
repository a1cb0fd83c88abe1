import type {PropsWithChildren} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Picture} from 'components/Picture';
import {selectArtwork} from 'utils/artwork';
import type {ArticleCardProps} from '../types';

interface ArticlePictureProps extends ArticleCardProps, PropsWithChildren {
  style: StyleProp<ViewStyle>;
}

export function ArticlePicture({item, artwork, ...props}: ArticlePictureProps) {
  return (
    <Picture
      url={item.imageUrl}
      artwork={artwork ?? selectArtwork(item.id, item.surface)}
      {...props}
    />
  );
}
