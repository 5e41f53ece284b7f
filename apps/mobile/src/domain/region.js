const VIRTUAL_GREEN_REGIONS = ['KR'];

/** @param {string} region An ISO 3166-1 alpha-2 code, in either letter case. */
export function isVirtualGreenRegion(region) {
  return VIRTUAL_GREEN_REGIONS.includes(region.toUpperCase());
}
