import {View, type StyleProp, type ViewStyle} from 'react-native';
import {IconButton} from 'components/IconButton';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {CoverageBadge} from '../CoverageBadge';
import {formatCoverage} from '../labels';
import {SourceByline} from '../SourceByline';
import type {ArticleCardProps} from '../types';
import {useArticleActions} from '../useArticleActions';
import {useArticleNavigation} from '../useArticleNavigation';
import {styles} from './styles';

interface ArticleFooterProps extends ArticleCardProps {
  style?: StyleProp<ViewStyle>;
}

/**
 * A card's byline, coverage badge and "more" button. Controls cannot be nested, so it lies over
 * the bottom of the card's `ArticleTouchable`, which must leave `TOUCH_TARGET_SIZE` free.
 */
export function ArticleFooter({item, artwork, style}: ArticleFooterProps) {
  const {openFullCoverage} = useArticleNavigation();
  const openArticleActions = useArticleActions();
  const coverage = formatCoverage(item);

  return (
    <View style={[styles.footer, style]}>
      <SourceByline item={item} />
      {coverage && (
        <Touchable
          aria-label={translate('news.coverage.open', {coverage})}
          style={styles.badge}
          onPress={() => openFullCoverage(item.clusterId)}>
          <CoverageBadge label={coverage} />
        </Touchable>
      )}
      <IconButton
        icon="dots-horizontal"
        size={20}
        color="mutedText"
        label={translate('news.actions.openFor', {title: item.title})}
        style={styles.moreButton}
        onPress={() => openArticleActions(item, artwork)}
      />
    </View>
  );
}
