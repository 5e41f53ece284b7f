const MEGABYTE = 1e6;
const GIGABYTE = 1e9;

/** Uses the decimal units of the phone's own storage settings. Only 0 bytes gives "0 MB". */
export default function formatFileSize(sizeBytes) {
  return sizeBytes < GIGABYTE
    ? `${Math.ceil(sizeBytes / MEGABYTE)} MB`
    : `${(sizeBytes / GIGABYTE).toFixed(1)} GB`;
}
