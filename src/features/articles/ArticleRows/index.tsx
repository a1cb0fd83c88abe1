import type {Article} from 'data/api/generated/client';
import {selectListArtwork} from 'utils/artwork';
import {ArticleRow} from '../ArticleRow';

/** A short list of articles inside a scroll view. */
export function ArticleRows({items}: {items: Article[]}) {
  const artworks = selectListArtwork(items);
  return items.map((item, index) => (
    <ArticleRow key={item.id} item={item} artwork={artworks[index]} />
  ));
}
