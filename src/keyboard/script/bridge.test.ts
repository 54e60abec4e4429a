import { createBridge } from './bridge';
import type { HostFunctions } from './protocol';

function createPartialBridge(functions: Partial<HostFunctions>) {
  return createBridge(functions as HostFunctions);
}

function startBridgedTimer() {
  const functions = { startTimer: jest.fn(), cancelTimer: jest.fn() };
  const bridge = createPartialBridge(functions);
  const callback = jest.fn();
  const cancelTimer = bridge.host.extension.startTimer(10, callback);
  return {
    functions,
    bridge,
    callback,
    cancelTimer,
    timerId: functions.startTimer.mock.lastCall[0],
  };
}

test('a timer runs its callback once', () => {
  const { bridge, callback, timerId } = startBridgedTimer();

  bridge.handleTimer(timerId);
  bridge.handleTimer(timerId);

  expect(callback).toHaveBeenCalledTimes(1);
});

test("cancelling a timer cancels Swift's timer", () => {
  const { functions, cancelTimer, timerId } = startBridgedTimer();

  cancelTimer();

  expect(functions.cancelTimer).toHaveBeenCalledWith(timerId);
});

test('a cancelled timer does not run even if Swift had already queued it', () => {
  const { bridge, callback, cancelTimer, timerId } = startBridgedTimer();

  cancelTimer();
  bridge.handleTimer(timerId);

  expect(callback).not.toHaveBeenCalled();
});

test('the result of opening a URL reaches its own request', () => {
  const openUrl = jest.fn();
  const bridge = createPartialBridge({ openUrl });
  const results: string[] = [];
  bridge.host.extension.openUrl('pimdai://first', (didOpen) => results.push(`first ${didOpen}`));
  bridge.host.extension.openUrl('pimdai://second', (didOpen) => results.push(`second ${didOpen}`));

  bridge.handleOpenUrlResult(openUrl.mock.calls[0][0], false);

  expect(results).toEqual(['first false']);
});

test.each([
  ['{}', null],
  ['{"textContentType":"password"}', 'password'],
])('the traits %s have the content type %s', (traitsJson, expectedType) => {
  const { host } = createPartialBridge({ getInputTraits: () => traitsJson });

  expect(host.proxy.getInputTraits().textContentType).toBe(expectedType);
});
