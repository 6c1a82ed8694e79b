import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { BottomSheet, Button, LabeledInput } from '..';
import { advanceTime, renderComponent } from '../../../dev/testing';

function TwoSheets() {
  const [openSheets, setOpenSheets] = useState<string[]>([]);
  const [name, setName] = useState('');
  const close = (sheet: string) => () => setOpenSheets(openSheets.filter((other) => other !== sheet));
  return (
    <>
      <Button label="Open" onPress={() => setOpenSheets(['first'])} />
      <BottomSheet
        title="First"
        isVisible={openSheets.includes('first')}
        isDirty={name !== ''}
        onClose={close('first')}
      >
        <LabeledInput label="Name" value={name} onChangeText={setName} />
        <Button label="Stack" onPress={() => setOpenSheets(['first', 'second'])} />
        <Button label="Replace" onPress={() => setOpenSheets(['second'])} />
      </BottomSheet>
      {openSheets.includes('second') && <BottomSheet title="Second" isVisible onClose={close('second')} />}
    </>
  );
}

async function openSheet(...buttonNames: string[]) {
  const app = await renderComponent(<TwoSheets />);
  for (const name of ['Open', ...buttonNames]) {
    await app.user.press(screen.getByRole('button', { name }));
  }
  return app;
}

const getAccessibleHeadings = () => screen.queryAllByRole('heading').map((heading) => heading.props.children);

afterEach(() => jest.restoreAllMocks());

describe('sheets', () => {
  it('opens one sheet in the same update that closes another', async () => {
    await openSheet('Replace');

    await advanceTime(1_000);

    expect(getAccessibleHeadings()).toEqual(['Second']);
    expect(screen.queryByText('First', { includeHiddenElements: true })).toBeNull();
  });

  it('hides what is below the top sheet from screen readers', async () => {
    await openSheet('Stack');

    expect(getAccessibleHeadings()).toEqual(['Second']);
    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  it('closes only the top sheet with the Android back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openSheet('Stack');

    await act(async () => addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(getAccessibleHeadings()).toEqual(['First']);
  });

  it('keeps typed text when the user declines to discard it', async () => {
    const { user } = await openSheet();
    await user.type(screen.getByLabelText('Name'), 'Wang');

    await user.press(screen.getByRole('button', { name: 'Close' }));
    await user.press(screen.getByRole('button', { name: 'Keep editing' }));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Wang');
  });
});
