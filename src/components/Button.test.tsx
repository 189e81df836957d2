import { render, screen, userEvent } from '@testing-library/react-native';
import { Button } from './Button';

it('ignores a press while loading', async () => {
  const onPress = jest.fn();
  render(<Button label="Buy" isLoading onPress={onPress} />);

  await userEvent.press(
    screen.getByRole('button', { name: 'Buy', busy: true }),
  );

  expect(onPress).not.toHaveBeenCalled();
});

it('uses aria-label as the accessible name', () => {
  render(<Button label="Fix" aria-label="Fix battery" onPress={jest.fn()} />);

  expect(screen.getByRole('button')).toHaveAccessibleName('Fix battery');
});
