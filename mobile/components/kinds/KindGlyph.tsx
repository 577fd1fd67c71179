import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { KindCode } from '@thataway/contract';

import type { Colors } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';

export const GLYPH_FONT = MaterialCommunityIcons.font;

const GLYPHS: Record<KindCode, keyof typeof MaterialCommunityIcons.glyphMap> = {
  park: 'tree',
  cafe: 'coffee',
  bakery: 'baguette',
  library: 'bookshelf',
  museum: 'bank',
  bookshop: 'book-open-page-variant',
  gift_shop: 'gift',
  market: 'storefront',
  garden: 'flower',
  pier: 'pier',
  viewpoint: 'binoculars',
  plaza: 'bench-back',
  landmark: 'fountain',
  gallery: 'palette',
  church: 'church',
  tea_house: 'tea',
  ice_cream: 'ice-cream',
  deli: 'cheese',
  florist: 'flower-tulip',
  record_shop: 'album',
  playground_park: 'slide',
  waterfront: 'waves',
};

interface KindGlyphProps {
  kind: KindCode;
  size?: number;
  color?: keyof Colors;
}

export function KindGlyph({ kind, size = 26, color = 'rustText' }: KindGlyphProps) {
  const colors = useColors();
  return (
    <MaterialCommunityIcons
      aria-hidden
      testID="kind-glyph"
      name={GLYPHS[kind]}
      size={size}
      color={colors[color]}
    />
  );
}
