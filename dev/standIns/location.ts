import type { Coordinates, LocationPermission, LocationService } from '@/types/location';

/** In the browser, this localStorage key can hold `blocked`, which a browser never reports. */
export const LOCATION_PERMISSION_KEY = 'aminote.dev.locationPermission';

/** A browser has no maps app. */
const showDirectionsAlert: LocationService['openDirections'] = async (place) => {
  window.alert(`A phone opens its maps app: ${place.name}, ${place.latitude}, ${place.longitude}`);
};

export function createBrowserLocation(location: LocationService): LocationService {
  const isBlocked = localStorage.getItem(LOCATION_PERMISSION_KEY) === 'blocked';
  return {
    ...location,
    getPermission: async () => (isBlocked ? 'blocked' : location.getPermission()),
    openDirections: showDirectionsAlert,
  };
}

/** Tests set the fields to stand for the phone's settings and the user's answer. */
export class MemoryLocation implements LocationService {
  permission: LocationPermission = 'undetermined';
  promptAnswer: LocationPermission = 'granted';
  coordinates: Coordinates | null = null;
  settingsOpenCount = 0;
  readonly destinations: Coordinates[] = [];

  async getPermission(): Promise<LocationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<LocationPermission> {
    if (this.permission === 'undetermined' || this.permission === 'denied') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async getCoordinates(): Promise<Coordinates | null> {
    return this.permission === 'granted' ? this.coordinates : null;
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async openDirections(destination: Coordinates): Promise<void> {
    this.destinations.push(destination);
  }
}
