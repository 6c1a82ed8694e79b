import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaFrameContext } from 'react-native-safe-area-context';

import { FormScrollView } from './FormScrollView';
import { LabeledInput } from './LabeledInput';
import { KeyboardAvoider } from '../layout/KeyboardAvoider';

const WINDOW_FRAME = { x: 0, y: 0, width: 360, height: 640 };

async function emitKeyboardEvent(name: 'keyboardDidShow' | 'keyboardDidHide'): Promise<void> {
  const endCoordinates = { screenX: 0, screenY: 400, width: 360, height: 240 };
  await act(async () => DeviceEventEmitter.emit(name, { endCoordinates }));
}

describe('KeyboardAvoider', () => {
  async function renderAboveOpenKeyboard() {
    const buildView = (key: string) => (
      <SafeAreaFrameContext value={WINDOW_FRAME}>
        <View>
          <KeyboardAvoider key={key} bottomInset={24}>
            {null}
          </KeyboardAvoider>
        </View>
      </SafeAreaFrameContext>
    );
    render(buildView('screen'));
    await emitKeyboardEvent('keyboardDidShow');
    screen.rerender(buildView('sheet'));
    return () => StyleSheet.flatten(screen.UNSAFE_getByType(KeyboardAvoidingView).props.style).marginBottom;
  }

  afterEach(() => emitKeyboardEvent('keyboardDidHide'));

  it('stays above a keyboard that was open before it mounted', async () => {
    const getMargin = await renderAboveOpenKeyboard();

    expect(getMargin()).toBe(216);
  });

  it('returns to the bottom when that keyboard closes', async () => {
    const getMargin = await renderAboveOpenKeyboard();

    await emitKeyboardEvent('keyboardDidHide');

    expect(getMargin()).toBe(0);
  });
});

describe('FormScrollView', () => {
  /** The field's frame is 80 points tall and starts 400 points from the top of the content. */
  function renderFocusedField() {
    render(
      <FormScrollView testID="form">
        <LabeledInput label="Price" />
      </FormScrollView>
    );
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    const frame = screen.UNSAFE_getByType(LabeledInput).findByType(View).instance;
    // The preset's mock of ScrollView has no content view.
    scrollView.props.innerViewRef.current = frame;
    frame.measureLayout = (_content: unknown, onSuccess: (...frameValues: number[]) => void) =>
      onSuccess(0, 400, 328, 80);
    const scrollTo = jest.fn();
    scrollView.instance.scrollTo = scrollTo;
    fireEvent(screen.getByLabelText('Price'), 'focus');
    const resize = (height: number) =>
      fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
    return { scrollTo, resize };
  }

  it('scrolls to a focused field that the keyboard would cover', () => {
    const { scrollTo, resize } = renderFocusedField();

    resize(300);

    expect(scrollTo).toHaveBeenCalledWith({ y: 180 });
  });

  it('does not scroll while the focused field is visible', () => {
    const { scrollTo, resize } = renderFocusedField();

    resize(500);

    expect(scrollTo).not.toHaveBeenCalled();
  });
});

describe('LabeledInput', () => {
  it.each([
    ['decimal-pad', '12.'],
    ['default', '12,'],
  ] as const)('reads "12," from the %s keyboard as "%s"', (keyboardType, expectedText) => {
    const onChangeText = jest.fn();
    render(<LabeledInput label="Price" keyboardType={keyboardType} onChangeText={onChangeText} />);

    fireEvent.changeText(screen.getByLabelText('Price'), '12,');

    expect(onChangeText).toHaveBeenCalledWith(expectedText);
  });
});
