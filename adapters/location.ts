import { openSettings, openURL } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationPermission, LocationService } from '@/types/location';

const MAX_POSITION_AGE_MS = 60_000;
/** Indoors, `getCurrentPositionAsync` can stay pending indefinitely. */
const POSITION_TIMEOUT_MS = 15_000;

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) return 'granted';
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

async function readPosition(): Promise<Location.LocationObject> {
  const recentPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  return (
    recentPosition ??
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      // Closing Android's dialog is a foreground event, which would request the position again.
      mayShowUserSettingsDialog: false,
    })
  );
}

/** Android reads the label from between parentheses, which `encodeURIComponent` keeps. */
function encodeLabel(name: string): string {
  return encodeURIComponent(name).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

export const location: LocationService = {
  openSettings,
  async getPermission() {
    return toPermission(await Location.getForegroundPermissionsAsync());
  },
  async requestPermission() {
    return toPermission(await Location.requestForegroundPermissionsAsync());
  },
  getCoordinates() {
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      readPosition()
        .then(({ coords: { latitude, longitude } }) => resolve({ latitude, longitude }))
        .catch(() => resolve(null))
        .finally(() => clearTimeout(timer));
    });
  },
  async openDirections({ latitude, longitude, name }) {
    const point = `${latitude},${longitude}`;
    await openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${point}`
        : `geo:${point}?q=${point}(${encodeLabel(name)})`,
    );
  },
};
