/** Points up, about (0, 0), in a box 200 wide. */
export const ARROW_PATH = 'M-5.4 -72Q0 -83 5.4 -72L53 44Q57 56 46 52L0 28L-46 52Q-57 56 -53 44Z';
