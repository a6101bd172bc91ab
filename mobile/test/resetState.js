import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { useConnection } from '../src/stores/connection';
import { useOverlays } from '../src/stores/overlays';

/** 09:00 on a Monday in São Paulo. Timers are fake: findBy and waitFor advance them. */
const START_TIME = new Date('2026-06-15T12:00:00Z');

configure({ asyncUtilTimeout: 4000 });
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(async () => {
  jest.useFakeTimers({ now: START_TIME });
  useOverlays.setState(useOverlays.getInitialState());
  useConnection.setState(useConnection.getInitialState());
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
});
