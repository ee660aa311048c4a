export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** The system prompt can be shown again after `denied`; only Settings can change `blocked`. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Null when location services are off or no position arrives before the timeout. */
  getCoordinates(): Promise<Coordinates | null>;
  openSettings(): Promise<void>;
  /** Rejects when the phone has no maps app. */
  openDirections(destination: Coordinates & { name: string }): Promise<void>;
}
