import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {styles} from './styles';

const STEP_NUMBERS = {topics: 1, notifications: 2};

export type OnboardingStep = keyof typeof STEP_NUMBERS;

interface StepLayoutProps extends PropsWithChildren {
  step: OnboardingStep;
  leading: ReactNode;
  footer: ReactNode;
  isHeadingHidden?: boolean;
}

export function StepLayout({
  step,
  leading,
  footer,
  isHeadingHidden,
  children,
}: StepLayoutProps) {
  return (
    <>
      <View style={styles.header}>
        {leading}
        <Text variant="caption" color="bodyText" isCompact>
          {translate('onboarding.step', {number: STEP_NUMBERS[step]})}
        </Text>
      </View>
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {!isHeadingHidden && (
          <View style={styles.heading}>
            <Text role="heading" variant="display" isCompact>
              {translate(`onboarding.${step}.title`)}
            </Text>
            <Text color="mutedText">
              {translate(`onboarding.${step}.message`)}
            </Text>
          </View>
        )}
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </>
  );
}
