import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GuardedButton } from './guarded-button.tsx';

test('the second half of a double tap does not pay, and a later tap does', async () => {
  jest.useFakeTimers();
  const pay = jest.fn();
  await render(<GuardedButton label="Pay" onPress={pay} />);
  const tapAfter = async (ms: number) => {
    await act(() => jest.advanceTimersByTime(ms));
    await fireEvent.press(screen.getByRole('button'));
  };

  await tapAfter(300);
  expect(pay).not.toHaveBeenCalled();
  await tapAfter(300);
  expect(pay).toHaveBeenCalledTimes(1);
});
