import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { App } from '../../src/App';
import type { FakePhone } from '../fakes/FakePhone';
import { FakeTimePicker } from '../fakes/FakeTimePicker';
import { flushMicrotasks } from '../fakes/promises';
import { TestApp, type TestAppOptions } from './TestApp';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 412, height: 915 },
  insets: { top: 24, right: 0, bottom: 24, left: 0 },
};

/** The phone of the last `renderApp`, which timestamps each touch. */
let renderedPhone: FakePhone;

class RenderedApp extends TestApp {
  override runAction(action: () => unknown): Promise<void> {
    return act(() => super.runAction(action));
  }
}

/** Launches the whole app with its screens. Each new process mounts them afresh. */
export async function renderApp(options?: TestAppOptions): Promise<TestApp> {
  const processStore = createStore(() => ({
    processCount: 0,
    isRunning: false,
  }));
  const app = new RenderedApp(options, {
    TimePicker: FakeTimePicker,
    onProcessStart: () =>
      processStore.setState(({ processCount }) => ({
        processCount: processCount + 1,
        isRunning: true,
      })),
    onProcessEnd: () => processStore.setState({ isRunning: false }),
  });
  renderedPhone = app.phone;
  function ProcessRoot(): ReactNode {
    const { processCount, isRunning } = useStore(processStore);
    return isRunning && <App key={processCount} services={app.services} />;
  }
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <ProcessRoot />
    </SafeAreaProvider>,
  );
  await app.runAction(() => app.phone.launchApp());
  await act(flushMicrotasks);
  return app;
}

export async function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(flushMicrotasks);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Presses `element` as a finger at `point` does. The other helpers press as TalkBack does, without a position. */
export async function pressAtPoint(
  element: ReturnType<typeof screen.getByRole>,
  { x, y }: { x: number; y: number },
  touchTimeMs = renderedPhone.clock.getMonotonicTimeMs(),
): Promise<void> {
  fireEvent.press(element, {
    timeStamp: touchTimeMs,
    nativeEvent: { pageX: x, pageY: y },
  });
  await act(flushMicrotasks);
}

export async function enterPin(pin: string): Promise<void> {
  for (const digit of pin) {
    await pressButton(digit);
  }
}
