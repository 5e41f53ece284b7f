import { useCallback, useState } from 'react';

/** Measures the view that receives `onLayout`. `size` is null until it has been laid out. */
export default function useLayoutSize() {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(event => {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen reports a width of 0; its last size still applies when it returns.
    if (width > 0) {
      setSize({ width, height });
    }
  }, []);
  return { size, onLayout };
}
