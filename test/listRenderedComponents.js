import { screen } from '@testing-library/react-native';

const listInstances = () => screen.UNSAFE_root.findAll(() => true);

/**
 * Returns the test instances that `runAction` rendered. A component that mounts, or that its parent
 * renders again, has a new props object.
 */
export const listRenderedComponents = async (runAction) => {
  const previousProps = new Set(listInstances().map(({ props }) => props));
  await runAction();
  return listInstances().filter(({ props }) => !previousProps.has(props));
};
