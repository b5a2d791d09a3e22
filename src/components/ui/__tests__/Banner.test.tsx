import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '../Banner';

const announceForAccessibility = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announceForAccessibility.mockClear());

it('announces an error', () => {
  render(<Banner tone="error" title="Upload failed" message="Try again." />);

  expect(announceForAccessibility).toHaveBeenCalledWith('Upload failed. Try again.');
});

it('does not announce a warning', () => {
  render(<Banner tone="warning" message="Notifications are off." />);

  expect(announceForAccessibility).not.toHaveBeenCalled();
});
