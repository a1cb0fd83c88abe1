import {View} from 'react-native';
import {Button} from 'components/Button';
import {Text} from 'components/Text';
import type {Digest} from 'data/api/generated/client';
import {useOpenTopicsSection} from 'features/tabs/useOpenTopicsSection';
import {translate} from 'i18n';
import {listSections} from './digestRules';
import {styles} from './styles';

function EmptySummary() {
  const openDiscover = useOpenTopicsSection('discover');

  return (
    <View style={styles.emptySummary}>
      <Text role="heading" variant="heading">
        {translate('digest.empty.title')}
      </Text>
      <Text variant="bodySmall" color="mutedText">
        {translate('digest.empty.message')}
      </Text>
      <Button
        variant="secondary"
        label={translate('digest.empty.action')}
        style={styles.action}
        onPress={openDiscover}
      />
    </View>
  );
}

/** The item count of each section, or a notice if nothing happened in the period. */
export function DigestSummary({digest}: {digest: Digest}) {
  const sections = listSections(digest);
  if (sections.every(section => section === 'upcomingMatches')) {
    return <EmptySummary />;
  }
  return (
    <View style={styles.counts}>
      {sections.map(section => {
        const count = digest[section].length;
        return (
          <View key={section} accessible style={styles.count}>
            <Text variant="headline" isCompact>
              {count}
            </Text>
            <Text variant="caption" color="mutedText" isCompact>
              {translate(`digest.sectionCounts.${section}`, {count})}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
