import { useEffect, useState } from 'react';

import { hasMapTiles, openMapbox, type Mapbox } from '@/lib/route/mapTiles';

import type { RouteMapProps } from './framing';
import { RouteFrame } from './RouteFrame';
import { RouteOnTiles } from './RouteOnTiles';
import { RouteSketch } from './RouteSketch';

/** The sketch covers the map until its tiles have loaded, and stays if they never do. */
export function RouteMap(props: RouteMapProps) {
  const [mapbox, setMapbox] = useState<Mapbox | null>(null);
  const [tiles, setTiles] = useState<'loading' | 'loaded' | 'failed'>('loading');

  useEffect(() => {
    if (hasMapTiles()) openMapbox().then(setMapbox, () => setTiles('failed'));
  }, []);

  return (
    <RouteFrame {...props}>
      {mapbox && tiles !== 'failed' && (
        <RouteOnTiles
          {...props}
          mapbox={mapbox}
          onLoaded={() => setTiles('loaded')}
          // One missing tile while panning is no reason to take a loaded map away.
          onError={() => setTiles((now) => (now === 'loaded' ? now : 'failed'))}
        />
      )}
      {tiles !== 'loaded' && <RouteSketch {...props} />}
    </RouteFrame>
  );
}
