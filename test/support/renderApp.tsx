import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { App } from '../../src/App';
import { openTestRepository } from './testRepository';
import { createTestServices } from './testServices';

const TAB_TRANSITION_DURATION_MS = 80;
const LIST_LAYOUT = { x: 0, y: 0, width: 750, height: 1334 };
const LIST_ROW_HEIGHT = 60;
const measuredScrollViews = new WeakSet();

// A virtual list ignores presses until its rows have reported a size.
View.prototype.measure = (callback) => callback(0, 0, LIST_LAYOUT.width, LIST_ROW_HEIGHT, 0, 0);

/** A virtual list renders no rows until its scroll view reports a size. */
function reportScrollViewLayouts() {
  for (const { instance, props } of screen.UNSAFE_queryAllByType(ScrollView)) {
    if (measuredScrollViews.has(instance)) continue;
    measuredScrollViews.add(instance);
    props.onLayout?.({ nativeEvent: { layout: LIST_LAYOUT } });
  }
}

function waitInAct(durationMs) {
  return act(() => new Promise((resolve) => setTimeout(resolve, durationMs)));
}

/** Lets pending commands and scope loads finish, and new lists render their rows. */
export async function flushPendingWork() {
  await waitInAct(0);
  await act(async () => reportScrollViewLayouts());
  await waitInAct(0);
}

function createNavigationState(route) {
  return {
    routes: [{ name: 'Overview', state: { index: 1, routes: [{ name: 'TabRoot' }, route] } }],
  };
}

/**
 * Starts the whole app. `storage` is a seeded `openTestRepository()`; the app opens its database
 * anew, as after a restart. `route` is a `{ name, params }` to open on top of the overview.
 */
export async function renderApp({ storage = null, route = null, serviceOverrides = {} } = {}) {
  storage ??= await openTestRepository();
  const services = { ...createTestServices(storage), ...serviceOverrides };
  const initialNavigationState = route ? createNavigationState(route) : undefined;
  await renderAsync(<App services={services} initialNavigationState={initialNavigationState} />);
  await waitInAct(TAB_TRANSITION_DURATION_MS);
  await flushPendingWork();
  return { ...services, database: storage.database };
}

export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
  await flushPendingWork();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
