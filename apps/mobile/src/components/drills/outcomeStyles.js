/** The colour token and the icon of each attempt outcome. */
export default {
  hit: { color: 'success', icon: 'checkmark' },
  baseline: { color: 'onOverlay', icon: 'flag' },
  left: { color: 'missLeft', icon: 'arrow-back' },
  right: { color: 'missRight', icon: 'arrow-forward' },
  short: { color: 'error', icon: 'arrow-down' },
  long: { color: 'error', icon: 'arrow-up' },
  stepTooSmall: { color: 'error', icon: 'arrow-down' },
  stepTooLarge: { color: 'error', icon: 'arrow-up' },
};
