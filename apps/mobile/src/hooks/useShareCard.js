import { useRef } from 'react';
import useShareAction from './useShareAction';

const IMAGE_SIZE = { widthPx: 1080, heightPx: 1350 };

/** Shares a PNG of the `ShareCard` that receives `cardRef`, with `message` as its text. */
export default function useShareCard() {
  const cardRef = useRef(null);
  const { isSharing, runShare } = useShareAction();

  const shareCard = ({ fileName, message }) =>
    runShare(sharing =>
      sharing.shareViewImage({ viewRef: cardRef, ...IMAGE_SIZE, fileName, message }),
    );

  return { cardRef, isSharing, shareCard };
}
