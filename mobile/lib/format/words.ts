import type { KindCode, Outing } from '@thataway/contract';

export const KIND_NAMES: Record<KindCode, string> = {
  park: 'Park',
  cafe: 'Café',
  bakery: 'Bakery',
  library: 'Library',
  museum: 'Museum',
  bookshop: 'Bookshop',
  gift_shop: 'Gift shop',
  market: 'Market',
  garden: 'Garden',
  pier: 'Pier',
  viewpoint: 'Viewpoint',
  plaza: 'Plaza',
  landmark: 'Landmark',
  gallery: 'Gallery',
  church: 'Church',
  tea_house: 'Tea house',
  ice_cream: 'Ice cream',
  deli: 'Deli',
  florist: 'Florist',
  record_shop: 'Record shop',
  playground_park: 'Playground',
  waterfront: 'Waterfront',
};

export const formatOuting = ({ durationMin, mode }: Outing): string =>
  `${durationMin}-minute ${mode === 'walk' ? 'walk' : 'ride'}`;

export const formatCount = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;
