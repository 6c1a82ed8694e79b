import { act, screen } from '@testing-library/react-native';

import { useAppSelector } from '@/store';
import { selectCart } from '@/store/cart';

import { Text } from '..';
import { renderComponent } from '../../../dev/testing';
import { fillCart } from '../../../dev/testing/sales';

describe('ErrorBoundary', () => {
  it('reloads the screens with the cart intact', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    let isBroken = true;
    function CartSize() {
      const { lines } = useAppSelector(selectCart);
      if (isBroken && lines.length > 0) {
        throw new Error('render failed');
      }
      return <Text>Lines: {lines.length}</Text>;
    }
    const { store, user } = await renderComponent(<CartSize />);
    act(() => fillCart(store, 1250));
    isBroken = false;

    await user.press(screen.getByRole('button', { name: 'Reload' }));

    expect(await screen.findByText('Lines: 1')).toBeOnTheScreen();
    logError.mockRestore();
  });
});
