import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { valueScale } from '../src/components/charts/scale';
import { ChangeChip, DateField, Slider } from '../src/components/ui';
import { renderPart } from './support/harness';

it('lets a screen reader step a slider, but not past its end', () => {
  const onChange = jest.fn();
  renderPart(<Slider label="Equity" value={100} valueText="100%" onChange={onChange} />);
  for (const actionName of ['increment', 'decrement']) {
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName } });
  }
  expect(onChange.mock.calls).toEqual([[95]]);
});

it('gives the day that the date picker shows', () => {
  const onChange = jest.fn();
  renderPart(<DateField label="Target date" value="2030-09-01" onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Target date, 1 Sep 2030'));
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date('2031-02-28'));
  expect(onChange).toHaveBeenLastCalledWith('2031-02-28');
});

it('marks a loss with a sign as well as a colour', () => {
  renderPart(<ChangeChip amount="-1250.5" currency="SGD" percent="-2.5" />);
  expect(screen.getByText('−S$1,250.50 (−2.50%)')).toBeVisible();
});

it.each([[[0]], [[100, 100]], [[0.995, 1.005]], [[-50, 999_999_999]]])(
  'keeps %j and its grid lines inside a chart',
  (values) => {
    const { ticks, toY } = valueScale(values, 180);
    expect(ticks.length).toBeGreaterThan(1);
    for (const y of [...values, ...ticks].map(toY)) expect(y >= 0 && y <= 180).toBe(true);
  },
);
