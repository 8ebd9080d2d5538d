import { act, renderHook } from '@testing-library/react-native';
import { useCurrentDate } from './useCurrentDate';

afterEach(() => jest.useRealTimers());

it('advances at midnight while the app stays open', async () => {
  jest.useFakeTimers({ now: new Date('2028-02-28T10:59:30Z') });
  const clock = { getNow: () => new Date(), getTimeZone: () => 'Pacific/Auckland' };
  const { result } = await renderHook(() => useCurrentDate(clock));

  await act(async () => jest.advanceTimersByTime(30_000));

  expect(result.current).toBe('2028-02-29');
});
