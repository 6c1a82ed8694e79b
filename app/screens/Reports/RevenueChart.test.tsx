import { fireEvent, screen } from '@testing-library/react-native';

import { RevenueChart } from './RevenueChart';
import { renderComponent } from '../../../dev/testing';

const BARS = [
  { label: '3/8', amountCents: 1000 },
  { label: '3/9', amountCents: 2000 },
  { label: '3/10', amountCents: 3000 },
];

async function renderSlider() {
  await renderComponent(<RevenueChart bars={BARS} />);
  const slider = screen.getByRole('slider', { name: 'Revenue' });
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 338 } } });
  return slider;
}

describe('RevenueChart', () => {
  it.each([
    [20, '3/8 · ¥10.00'],
    [150, '3/9 · ¥20.00'],
    [-40, '3/8 · ¥10.00'],
  ])('selects the bar nearest to a touch at x = %i', async (locationX, expectedText) => {
    fireEvent(await renderSlider(), 'responderMove', { nativeEvent: { locationX } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('moves to the previous bar on a screen reader’s decrement', async () => {
    const slider = await renderSlider();

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(slider).toHaveAccessibilityValue({ text: '3/9 · ¥20.00' });
  });
});
