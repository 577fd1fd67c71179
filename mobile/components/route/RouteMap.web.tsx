import type { RouteMapProps } from './framing';
import { RouteFrame } from './RouteFrame';
import { RouteSketch } from './RouteSketch';

/** @rnmapbox/maps has no line layer on the web. */
export const RouteMap = (props: RouteMapProps) => (
  <RouteFrame {...props}>
    <RouteSketch {...props} />
  </RouteFrame>
);
