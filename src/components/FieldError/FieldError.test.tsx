import {render} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {FieldError} from '.';

test('announces its message to screen readers', () => {
  render(<FieldError message="Too short" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Too short',
  );
});
