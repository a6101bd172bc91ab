import { useState } from 'react';

import { useProfile } from '../../api/accounts';
import { useCitySearch } from '../../api/cities';
import { buildCityPlace } from '../../utils/places';

const EMPTY_PLAN = { dest: null, avoidsTolls: false, avoidsHighways: false, routeIndex: 0 };

/** Returns [plan, changePlan]. The origin is the rider's own city until it is changed. */
export default function useTripPlan() {
  const [changes, setChanges] = useState({});
  const profile = useProfile().data;
  const cities = useCitySearch(profile ? `${profile.city} ${profile.state}` : '').data;
  const homeCity = cities?.find((city) => city.code === profile?.cityCode);
  const plan = { ...EMPTY_PLAN, origin: homeCity ? buildCityPlace(homeCity) : null, ...changes };

  /** Any change other than of routeIndex gives new routes, so the first one is selected. */
  function changePlan(change) {
    setChanges((current) => ({ ...current, routeIndex: 0, ...change }));
  }

  return [plan, changePlan];
}
