import { AppState, Linking } from 'react-native';

import { systemLifecycle } from './systemLifecycle';

test('only the active state counts as an activation', () => {
  const listener = jest.fn();
  systemLifecycle.subscribeToActivation(listener);
  const [[, reportState]] = jest.mocked(AppState.addEventListener).mock.calls;

  reportState('inactive');
  reportState('background');
  reportState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a URL that iOS opens reaches the listener', () => {
  const listener = jest.fn();
  systemLifecycle.subscribeToUrls(listener);
  const [[, reportUrl]] = jest.mocked(Linking.addEventListener).mock.calls;

  reportUrl({ url: 'pimdai://unlock' });

  expect(listener).toHaveBeenCalledWith('pimdai://unlock');
});
