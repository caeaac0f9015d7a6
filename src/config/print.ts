/** The margin on each side of a printed page: three quarters of an inch. */
export const PAGE_MARGIN_POINTS = 54
