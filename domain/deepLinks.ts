export const DEEP_LINK_PREFIX = 'sidestage://';
