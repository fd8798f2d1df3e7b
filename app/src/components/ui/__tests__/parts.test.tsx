import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { ApiFailure } from '@/services/api';
import { setServerTime } from '@/services/serverClock';
import { ltr } from '@/utils/ltr';
import { Button } from '../Button';
import { CopyRow } from '../CopyRow';
import { Countdown } from '../Countdown';
import { InlineError } from '../ErrorState';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows an account number in order and copies it without direction marks', async () => {
  render(<CopyRow label="الحساب" value={'\u200f0123 4567 8901'} />);
  expect(screen.getByText(ltr('\u200f0123 4567 8901'))).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'نسخ: الحساب' }));
  expect(await screen.findByText('تم النسخ')).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith('0123 4567 8901');
});

it("counts down by the shop's clock and ends once", () => {
  const onEnd = jest.fn();
  setServerTime(Date.parse('2031-05-01T09:59:58Z'));
  render(<Countdown endsAt="2031-05-01T10:00:00Z" onEnd={onEnd} />);
  expect(screen.getByText(ltr('00:00:02'))).toBeOnTheScreen();
  expect(onEnd).not.toHaveBeenCalled();
  act(() => jest.advanceTimersByTime(5000));
  expect(screen.getByText(ltr('00:00:00'))).toBeOnTheScreen();
  expect(onEnd).toHaveBeenCalledTimes(1);
});

it('ignores presses while busy', () => {
  const onPress = jest.fn();
  render(<Button label="تأكيد" busy onPress={onPress} />);
  fireEvent.press(screen.getByRole('button'));
  screen.rerender(<Button label="تأكيد" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button'));
  expect(onPress).toHaveBeenCalledTimes(1);
});

it.each([
  [new ApiFailure('offline'), 'لا يوجد اتصال — أعد المحاولة'],
  [
    new ApiFailure('too_many_attempts', { retryAfterSeconds: 61 }),
    'محاولات كثيرة. حاول بعد دقيقتين.',
  ],
  [new TypeError('x is undefined'), 'حدث خطأ غير متوقع. حاول من جديد.'],
])('words %s for the user', (error, text) => {
  render(<InlineError error={error} />);
  expect(screen.getByText(text)).toBeOnTheScreen();
});
