import type {ReactElement} from 'react';
import type {Article} from 'data/api/generated/client';
import {AdCard} from 'features/ad-removal/AdCard';
import {ArticleRow} from 'features/articles/ArticleRow';
import type {ArticleCardProps} from 'features/articles/types';
import {DigestCard} from 'features/digest/DigestCard';
import {LeadCard} from './LeadCard';

const ITEMS_PER_AD = 8;

type CellType = 'lead' | 'row' | 'rowWithAd';

export function getCellType(_item: Article, index: number): CellType {
  if (index === 0) {
    return 'lead';
  }
  return (index + 1) % ITEMS_PER_AD === 0 ? 'rowWithAd' : 'row';
}

/** A cell is one article, with the digest card or ad that follows it. */
export function renderCell(
  card: ArticleCardProps,
  index: number,
): ReactElement {
  switch (getCellType(card.item, index)) {
    case 'lead':
      return (
        <>
          <LeadCard {...card} />
          <DigestCard />
        </>
      );
    case 'rowWithAd':
      return (
        <>
          <ArticleRow {...card} />
          <AdCard index={Math.floor(index / ITEMS_PER_AD)} />
        </>
      );
    case 'row':
      return <ArticleRow {...card} />;
  }
}
