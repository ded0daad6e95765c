import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderWithTheme } from '~/tests/unit/renderWithTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Checkbox } from './Checkbox';
import { Chip } from './Chip';
import { IconButton } from './IconButton';
import { InlineNotice } from './InlineNotice';
import { ListRow } from './ListRow';
import { ListSkeleton } from './ListSkeleton';
import { SwipeRow } from './SwipeRow';
import { SwitchRow } from './SwitchRow';

test('AppText multiplies its size by the text scale', () => {
  renderWithTheme(<AppText>Budget</AppText>, { textScale: 2 });

  expect(screen.getByText('Budget')).toHaveStyle({ fontSize: 30, lineHeight: 44 });
});

test('Button ignores a press while it is loading', async () => {
  const onPress = jest.fn();
  renderWithTheme(<Button label="Save" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('IconButton includes its badge count in its accessible name', () => {
  renderWithTheme(
    <IconButton icon="notifications" label="Notifications" badgeCount={3} onPress={jest.fn()} />
  );

  expect(screen.getByRole('button')).toHaveAccessibleName('Notifications, 3');
});

test('Chip reports its selected state', () => {
  renderWithTheme(<Chip label="This month" isSelected onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'This month' })).toBeSelected();
});

test('Checkbox reports the opposite state on a press', () => {
  const onChange = jest.fn();
  renderWithTheme(<Checkbox label="Send the report" isChecked onChange={onChange} />);

  fireEvent.press(screen.getByRole('checkbox', { checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test('SwitchRow toggles on a press of its title', () => {
  const onValueChange = jest.fn();
  renderWithTheme(<SwitchRow title="App lock" value={false} onValueChange={onValueChange} />);

  fireEvent.press(screen.getByText('App lock'));

  expect(onValueChange).toHaveBeenCalledWith(true);
});

test('SwipeRow offers its actions to a screen reader on the row', () => {
  const onDelete = jest.fn();
  renderWithTheme(
    <SwipeRow actions={[{ label: 'Delete', icon: 'trash', onPress: onDelete }]}>
      <ListRow title="Pricing review" onPress={jest.fn()} />
    </SwipeRow>
  );

  fireEvent(screen.getByRole('button', { name: 'Pricing review' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Delete' },
  });

  expect(onDelete).toHaveBeenCalledTimes(1);
});

test('ListSkeleton is one loading indicator to a screen reader', () => {
  renderWithTheme(<ListSkeleton />);

  expect(screen.getByRole('progressbar')).toHaveAccessibleName('Loading');
});

test('InlineNotice announces an error', () => {
  renderWithTheme(<InlineNotice tone="error" message="The code has expired." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('The code has expired.');
});
