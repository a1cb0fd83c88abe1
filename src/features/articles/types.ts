import type {ImageAsset} from 'assets';
import type {Article} from 'data/api/generated/client';

export interface ArticleCardProps {
  item: Article;
  /** The fallback picture, which a list sets so that neighbouring cards differ. */
  artwork?: ImageAsset;
}
