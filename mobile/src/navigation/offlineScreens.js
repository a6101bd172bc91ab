import SyncScreen from '../screens/sync/SyncScreen';

export default { Sync: SyncScreen };
