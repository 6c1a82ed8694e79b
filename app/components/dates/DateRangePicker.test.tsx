import { screen } from '@testing-library/react-native';

import { DateRangePicker } from './DateRangePicker';
import { getPresetRange } from './dateRanges';
import { renderComponent } from '../../../dev/testing';

describe('getPresetRange', () => {
  it.each([
    ['yesterday', '2026-02-28', '2026-02-28'],
    ['last7Days', '2026-02-23', '2026-03-01'],
    ['last30Days', '2026-01-31', '2026-03-01'],
    ['thisMonth', '2026-03-01', '2026-03-01'],
  ] as const)('on 1 March gives %s as %s to %s', (preset, from, to) => {
    expect(getPresetRange(preset, '2026-03-01')).toEqual({ from, to });
  });
});

describe('DateRangePicker', () => {
  async function pressInCalendar(...names: string[]) {
    const onChange = jest.fn();
    const { user } = await renderComponent(<DateRangePicker value={undefined} onChange={onChange} />);
    for (const name of ['Custom', ...names]) {
      await user.press(screen.getByRole('button', { name }));
    }
    return onChange;
  }

  it('orders two days that are pressed in reverse', async () => {
    const onChange = await pressInCalendar('Mar 5, 2026', 'Previous month', 'Feb 20, 2026', 'Confirm');

    expect(onChange).toHaveBeenCalledWith({ from: '2026-02-20', to: '2026-03-05' });
  });

  it('refuses more than 366 days', async () => {
    await pressInCalendar('Mar 5, 2026', 'Previous year', 'Mar 4, 2025');

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });
});
