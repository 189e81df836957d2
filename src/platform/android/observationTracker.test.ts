import type { EventSubscription } from 'react-native';
import { createObservationTracker } from './observationTracker';

function createFixture() {
  const nativeModule = { startObserving: jest.fn(), stopObserving: jest.fn() };
  const trackSubscription = createObservationTracker(nativeModule);
  const remove = jest.fn();
  const subscribe = () =>
    trackSubscription({ remove } as unknown as EventSubscription);
  return { nativeModule, subscribe, remove };
}

it('starts observing once for two subscriptions', () => {
  const { nativeModule, subscribe } = createFixture();
  subscribe();
  subscribe();
  expect(nativeModule.startObserving).toHaveBeenCalledTimes(1);
});

it('keeps observing while a subscription remains', () => {
  const { nativeModule, subscribe } = createFixture();
  subscribe();
  const unsubscribe = subscribe();
  unsubscribe();
  expect(nativeModule.stopObserving).not.toHaveBeenCalled();
});

it('stops observing after the last subscription ends', () => {
  const { nativeModule, subscribe } = createFixture();
  const unsubscribe = subscribe();
  unsubscribe();
  expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1);
});

it('removes a subscription once when it is unsubscribed twice', () => {
  const { subscribe, remove } = createFixture();
  const unsubscribe = subscribe();
  unsubscribe();
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});
