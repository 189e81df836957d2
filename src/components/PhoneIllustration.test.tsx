import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Ellipse } from 'react-native-svg';
import { PhoneIllustration } from './PhoneIllustration';

function renderIllustration(freeHeight: number, isProtecting = false) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <PhoneIllustration isProtecting={isProtecting} />
    </SafeAreaInsetsContext>,
  );
  const container = screen.getByTestId('free-space', {
    includeHiddenElements: true,
  });
  fireEvent(container, 'layout', {
    nativeEvent: { layout: { width: 328, height: freeHeight } },
  });
  return container;
}

function countDashedEllipses() {
  return screen
    .UNSAFE_getAllByType(Ellipse)
    .filter(ellipse => ellipse.props.strokeDasharray).length;
}

it('has three dashed ellipses until protection starts', () => {
  renderIllustration(220);

  expect(countDashedEllipses()).toBe(3);
});

it('has no dashed ellipse while protecting', () => {
  renderIllustration(220, true);

  expect(countDashedEllipses()).toBe(0);
});

it('is not drawn when the text leaves too little height', () => {
  expect(renderIllustration(40)).toBeEmptyElement();
});

it('is hidden from TalkBack', () => {
  expect(renderIllustration(220)).not.toBeVisible();
});
