const STATUS_COLORS = {
  armed: { background: 'success', content: 'onMiss' },
  recording: { background: 'primary', content: 'onPrimary' },
  analysing: { background: 'primary', content: 'onPrimary' },
  error: { background: 'error', content: 'onMiss' },
};

/** Returns the colour tokens of a capture status, for use inside `OverlayTheme`. */
export default function getStatusColors(status) {
  return STATUS_COLORS[status] ?? { background: 'surfaceMuted', content: 'textPrimary' };
}
