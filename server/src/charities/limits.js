export const PAGE_SIZE = 20;
export const MAX_PAGE = 500;
