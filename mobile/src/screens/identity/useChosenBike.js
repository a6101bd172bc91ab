import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const useBikeChoice = create(
  persist(() => ({ bikeId: null }), {
    name: 'identityBike',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

const chooseBike = (bikeId) => useBikeChoice.setState({ bikeId });

/** Returns `[bike, chooseBike]`: the bike last chosen on this device, or the first of `bikes`. */
export default function useChosenBike(bikes) {
  const bikeId = useBikeChoice((choice) => choice.bikeId);
  return [bikes.find((bike) => bike.id === bikeId) ?? bikes[0], chooseBike];
}
