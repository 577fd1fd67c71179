export interface PracticeOfferProps {
  /** Called once the pretend position is in place. */
  onBegin: () => unknown;
}

/** The practice walk is for a browser at a desk. This twin keeps it out of phone bundles. */
export const PracticeOffer = (_props: PracticeOfferProps) => null;
