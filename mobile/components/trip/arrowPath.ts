/** Points up, about (0, 0), in a box 200 wide. A shaft, since a dart's three tips are ambiguous. */
export const ARROW_PATH =
  'M-5 -74Q0 -80 5 -74L54 -14Q59 -6 50 -6H21V67Q21 74 14 74H-14Q-21 74 -21 67V-6H-50Q-59 -6 -54 -14Z';
