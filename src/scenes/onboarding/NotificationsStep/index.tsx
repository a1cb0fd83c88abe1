import {View} from 'react-native';
import {Button} from 'components/Button';
import {Icon} from 'components/Icon';
import {BackButton} from 'components/ScreenHeader/BackButton';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {StepLayout} from '../StepLayout';
import {NotificationExamples} from './NotificationExamples';
import {styles} from './styles';

const BENEFITS = [
  {name: 'matchStart', icon: 'tennis'},
  {name: 'matchResult', icon: 'scoreboard-outline'},
  {name: 'prominent', icon: 'trophy-outline'},
] as const;

interface NotificationsStepProps {
  isRequesting: boolean;
  onAllow: () => void;
  onSkip: () => void;
  onBack: () => void;
}

export function NotificationsStep({
  isRequesting,
  onAllow,
  onSkip,
  onBack,
}: NotificationsStepProps) {
  return (
    <StepLayout
      step="notifications"
      leading={<BackButton onBack={onBack} />}
      footer={
        <>
          <Button
            icon="bell-ring"
            label={translate('onboarding.notifications.allow')}
            isLoading={isRequesting}
            onPress={onAllow}
          />
          <Button
            variant="plain"
            label={translate('onboarding.notifications.skip')}
            onPress={onSkip}
          />
        </>
      }>
      <NotificationExamples />
      {BENEFITS.map(({name, icon}) => (
        <View key={name} style={styles.benefit}>
          <Icon name={icon} size={22} color="highlight" />
          <Text color="bodyText" style={styles.flexible}>
            {translate(`onboarding.notifications.benefits.${name}`)}
          </Text>
        </View>
      ))}
    </StepLayout>
  );
}
