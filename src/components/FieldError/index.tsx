import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Text} from 'components/Text';

/** Renders nothing without a `message`. */
export function FieldError({message}: {message?: string}) {
  // VoiceOver and TalkBack do not announce the `alert` role.
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <Text role="alert" variant="bodySmall" color="primaryText">
      {message}
    </Text>
  ) : null;
}
