import NetInfo from '@react-native-community/netinfo';
import Geolocation from 'react-native-geolocation-service';
import { MINUTE, SECOND } from 'src/domain/time/wallClock';
import type { System } from 'src/services/system';

// Android already checks the connection, so the library need not call a host of its own.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const onOnline: System['onOnline'] = listener =>
  NetInfo.addEventListener(({ isInternetReachable }) =>
    listener(isInternetReachable === true),
  );

export const locate: System['locate'] = () =>
  new Promise((resolve, reject) =>
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      reject,
      {
        accuracy: { android: 'balanced' },
        maximumAge: 30 * MINUTE,
        timeout: 15 * SECOND,
        // Its dialog would open over the lock screen.
        showLocationDialog: false,
      },
    ),
  );
