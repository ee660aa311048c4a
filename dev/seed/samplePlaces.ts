/** Invented shops, restaurants and streets, placed around the center of San José, California. */
import type { Coordinates } from '@/types/location';
import type { Schemas } from '@/types/records';

type PlaceRow = Omit<Schemas['PlaceResult'], 'id' | 'attribution'>;

export const SAMPLE_POSITION: Coordinates = { latitude: 37.335, longitude: -121.89 };

const city = 'San José';

export const SAMPLE_PLACES: PlaceRow[] = [
  {
    name: 'Little Fern Market',
    type: 'store',
    city,
    address: '18 Larkspur Lane',
    notes: 'Low-protein pasta, bread and baking mix in aisle 4.',
    latitude: 37.3386,
    longitude: -121.89,
  },
  {
    name: 'The Copper Ladle',
    type: 'restaurant',
    city,
    address: '240 Quince Street',
    notes: 'Will cook your own pasta and weigh portions if you ask.',
    latitude: 37.335,
    longitude: -121.9058,
  },
  {
    name: 'Juniper & Plum Neighborhood Bakery and Specialty Diet Provisions',
    type: 'store',
    city,
    address: 'Unit 12, Old Cannery Courtyard, 1550 West Orchard Boulevard',
    notes: 'Bakes low-protein loaves on Tuesdays and Fridays. Order a day ahead.',
    latitude: 37.3098,
    longitude: -121.89,
  },
  {
    name: 'Casa Jícama',
    type: 'restaurant',
    city,
    address: '77 Marigold Avenue',
    notes: '',
    latitude: 37.3925,
    longitude: -121.89,
  },
  {
    name: 'Harbor Light Grocer',
    type: 'store',
    city: 'Santa Cruz',
    address: '5 Sandpiper Way',
    notes: 'Keeps low-protein rice and cheese alternatives.',
    latitude: 36.974,
    longitude: -122.031,
  },
];

export const SAMPLE_SUGGESTION: Schemas['PlaceSuggestionData'] = {
  name: 'Sunny Side Café',
  type: 'restaurant',
  city,
  address: '9 Alder Court',
  notes: 'Makes pancakes from your own mix.',
};
