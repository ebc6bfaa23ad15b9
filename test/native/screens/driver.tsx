import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { AppPartsContext } from '@/hooks/engine-provider';
import { install } from '@/test/support/phone';

const RENDER_DELAY_MS = 50;
const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } }, persist() {} };

const measuredViews = new WeakSet();

/** The test renderer computes no layout, and some components render their children only after `onLayout`. */
function fireLayoutEvents() {
  const views = screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  for (const view of views) {
    if (measuredViews.has(view)) continue;
    measuredViews.add(view);
    view.props.onLayout(LAYOUT_EVENT);
  }
}

/** Returns the strings under `node` that have no Text ancestor. A browser displays them, and a phone does not. */
function findStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  if (node.type === 'Text') return [];
  return node.children.flatMap(findStringsOutsideText);
}

async function flushRenders() {
  await act(() => jest.advanceTimersByTimeAsync(RENDER_DELAY_MS));
  await act(async () => fireLayoutEvents());
  expect(findStringsOutsideText(screen.UNSAFE_root)).toEqual([]);
}

/** Runs `action` on the app or the simulated phone, then flushes the renders that it causes. */
export async function runAction(action) {
  await act(async () => action());
  await flushRenders();
}

/** Renders the app on a simulated phone that is installed with `setup`, and returns that phone. */
export async function renderApp(setup = {}, initialUrl = '/') {
  const phone = await install({ ...setup, platform: Platform.OS });
  const appParts = { engine: phone.engine };
  // Replaces SunfetchApp, which loads the same routes with Metro's `require.context`.
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppPartsContext value={appParts}>{children}</AppPartsContext>,
  });
  // The navigator mounts after the fonts have loaded.
  await act(async () => {});
  await flushRenders();
  return phone;
}

/** `name` is the start of the control's accessible name, or a RegExp that matches it. */
export function pressControl(role, name) {
  const pattern = typeof name === 'string' ? new RegExp(`^${name}`) : name;
  const control = screen.getByRole(role, { name: pattern });
  return runAction(() => fireEvent.press(control));
}

export async function pressButtons(...names) {
  for (const name of names) await pressControl('button', name);
}

export function typeText(label, text) {
  return runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}
