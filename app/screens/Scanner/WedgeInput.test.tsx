import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { WedgeInput } from './WedgeInput';

function renderInput() {
  const onCode = jest.fn();
  render(<WedgeInput isEnabled onCode={onCode} />);
  const input = screen.getByTestId('wedge-input', { includeHiddenElements: true });
  const pressEnter = (text: string) => fireEvent(input, 'submitEditing', { nativeEvent: { text } });

  function scan(code: string, existingText = '') {
    [...code].forEach((_key, index) => fireEvent.changeText(input, existingText + code.slice(0, index + 1)));
    pressEnter(existingText + code);
  }

  return { onCode, scan, pressEnter };
}

describe('WedgeInput', () => {
  it('keeps the focus when focusKey changes, and releases it when disabled', () => {
    const onCode = jest.fn();
    render(<WedgeInput isEnabled focusKey={1} onCode={onCode} />);
    const blur = jest.spyOn(screen.UNSAFE_getByType(TextInput).instance, 'blur').mockClear();

    screen.rerender(<WedgeInput isEnabled focusKey={2} onCode={onCode} />);
    expect(blur).not.toHaveBeenCalled();

    screen.rerender(<WedgeInput isEnabled={false} focusKey={2} onCode={onCode} />);
    expect(blur).toHaveBeenCalledTimes(1);
  });

  it('reports each of two scans of the same code', () => {
    const { onCode, scan } = renderInput();

    scan('6901');
    scan('6901');

    expect(onCode.mock.calls).toEqual([['6901'], ['6901']]);
  });

  it('reports only the new code when the native view kept the previous one', () => {
    const { onCode, scan } = renderInput();

    scan('6901');
    scan('6902', '6901');

    expect(onCode.mock.calls).toEqual([['6901'], ['6902']]);
  });

  it('reports a code once when the gun sends Enter twice', () => {
    const { onCode, scan, pressEnter } = renderInput();

    scan('6901');
    pressEnter('6901');

    expect(onCode.mock.calls).toEqual([['6901']]);
  });
});
