import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement, useChangeAnnouncement } from './useAnnouncement';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

it('useAnnouncement speaks the first message', () => {
  renderHook(useAnnouncement, { initialProps: 'Route duplicated' });

  expect(announce.mock.calls).toEqual([['Route duplicated']]);
});

it('useChangeAnnouncement speaks only later messages', () => {
  const { rerender } = renderHook(useChangeAnnouncement, { initialProps: '08:30' });

  rerender('08:45');

  expect(announce.mock.calls).toEqual([['08:45']]);
});
