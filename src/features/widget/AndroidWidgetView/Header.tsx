import {FlexWidget} from 'react-native-android-widget';
import type {WidgetMatch} from 'data/api/generated/client';
import {translate} from 'i18n';
import {Badge} from './Badge';
import {styles} from './styles';
import {WidgetText} from './WidgetText';

interface HeaderProps {
  match: WidgetMatch | null;
  updatedLabel: string;
}

export function Header({match, updatedLabel}: HeaderProps) {
  return (
    <FlexWidget style={styles.header}>
      <Badge
        label={match?.statusLabel ?? translate('widget.topStories')}
        isPrimary={match?.isLive ?? true}
      />
      <FlexWidget style={styles.remainder}>
        {match && <WidgetText text={match.caption} style={styles.mutedText} />}
      </FlexWidget>
      <WidgetText text={updatedLabel} style={styles.mutedText} />
    </FlexWidget>
  );
}
