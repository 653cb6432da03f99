import { screen } from '@testing-library/react-native';

function listElements() {
  return screen.UNSAFE_root.findAll(() => true);
}

function getComponentName({ type }) {
  return type.displayName ?? type.name ?? String(type);
}

function isInSubtree(element, isSubtreeRoot) {
  return element !== null && (isSubtreeRoot(element) || isInSubtree(element.parent, isSubtreeRoot));
}

/**
 * Runs `causeUpdate` and returns the names of the elements that rendered again outside the subtree of `isSubtreeRoot`.
 * An element gets a new props object exactly when its owner renders.
 */
export async function listRendersOutside(isSubtreeRoot, causeUpdate: () => Promise<void>) {
  const previousProps = new Set(listElements().map(element => element.props));
  await causeUpdate();
  const renderedElements = listElements().filter(element => !previousProps.has(element.props));
  if (renderedElements.length === 0) {
    throw new Error('causeUpdate rendered no element');
  }
  return renderedElements.filter(element => !isInSubtree(element, isSubtreeRoot)).map(getComponentName);
}
