import {memo} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {StatusBadge} from 'components/StatusBadge';
import {Text} from 'components/Text';
import type {ReportReason} from 'data/api/generated/client';
import {Notice} from 'features/posts/Notice';
import {translate} from 'i18n';
import {AuthorRow} from './AuthorRow';
import {DecisionButtons} from './DecisionButtons';
import {ReportedContent} from './ReportedContent';
import {styles} from './styles';
import type {ItemProps} from './types';

function ReasonRow({reason, reportCount}: ReportReason) {
  return (
    <View accessible style={styles.row}>
      <Icon name="flag" size={16} color="primaryText" />
      <Text variant="label" color="bodyText" style={styles.flexible}>
        {reason}
      </Text>
      <Text variant="label" color="mutedText">
        {translate('moderation.item.reasonCount', {count: reportCount})}
      </Text>
    </View>
  );
}

export const ItemCard = memo(function ItemCardView(props: ItemProps) {
  const {item, listName} = props;
  const isAutoHidden = listName === 'queue' && item.hiddenAt !== null;

  return (
    <Card
      role="article"
      aria-label={item.currentText.title || item.currentText.body}
      style={styles.card}>
      <View>
        <View style={styles.row}>
          <Text
            variant="overline"
            color="mutedText"
            style={styles.flexible}
            isCompact>
            {translate(`moderation.item.types.${item.targetType}`)}
          </Text>
          {item.reportCount > 0 && (
            <StatusBadge
              tone="danger"
              label={translate('moderation.item.reportCount', {
                count: item.reportCount,
              })}
            />
          )}
        </View>
        <AuthorRow {...props} />
      </View>
      <ReportedContent item={item} />
      {item.reasons.length > 0 && (
        <View style={styles.reasons}>
          {item.reasons.map((reason, index) => (
            <ReasonRow key={index} {...reason} />
          ))}
        </View>
      )}
      {isAutoHidden && (
        <Notice
          icon="eye-off-outline"
          color="warning"
          message={translate('moderation.item.autoHidden')}
        />
      )}
      <DecisionButtons key={item.targetId} {...props} />
    </Card>
  );
});
