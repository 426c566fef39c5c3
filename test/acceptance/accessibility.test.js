import { screen } from '@testing-library/react-native';

import { ONBOARDING_SCREENS, STACK_SCREENS, TAB_SCREENS } from '../../src/navigation/screens';
import { openPath, SCREEN_PATHS, STATE_PATHS } from '../screenPaths';

const INPUT_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];

// Pressable gives its host view an `onClick` handler.
const isControl = ({ type, props }) =>
  typeof type === 'string' && (Boolean(props.onClick) || INPUT_TYPES.includes(type));

const describeControl = ({ type, props }) => ({
  role: props.role ?? props.accessibilityRole ?? (type === 'TextInput' ? 'textbox' : undefined),
  label: props['aria-label'] ?? props.accessibilityLabel,
});

it('has a path to every screen', () => {
  const screenNames = [...ONBOARDING_SCREENS, ...TAB_SCREENS, ...STACK_SCREENS].map(
    ({ name }) => name,
  );

  expect(Object.keys(SCREEN_PATHS).sort()).toEqual(screenNames.sort());
});

it.each(Object.entries({ ...SCREEN_PATHS, ...STATE_PATHS }))(
  'gives every control of %s a role and a translated label',
  async (name, path) => {
    await openPath(path);

    const controls = screen.UNSAFE_root.findAll(isControl).map(describeControl);

    expect(controls.length).toBeGreaterThan(0);
    expect(
      controls.filter(({ role, label }) => !role || !label || label.includes('[missing')),
    ).toEqual([]);
  },
);
