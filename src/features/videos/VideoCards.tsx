import type {Article} from 'data/api/generated/client';
import {selectListArtwork} from 'utils/artwork';
import {VideoCard} from './VideoCard';

/** A short list of videos inside a scroll view. */
export function VideoCards({items}: {items: Article[]}) {
  const artworks = selectListArtwork(items);
  return items.map((item, index) => (
    <VideoCard key={item.id} item={item} artwork={artworks[index]} />
  ));
}
