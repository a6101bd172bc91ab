import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll a third-party URL. The app probes its own API instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export default {
  /** Calls listener(isConnected) now and on each change. Returns the unsubscribe function. */
  subscribe: (listener) =>
    // isConnected is null while it is unknown, and a request may then succeed.
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
