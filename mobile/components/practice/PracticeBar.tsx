/** The practice walk is for a browser at a desk. This twin keeps it out of phone bundles. */
export const PracticeBar = () => null;
