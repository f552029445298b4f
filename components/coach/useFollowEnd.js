import { useEffect, useRef } from "react";

const NEAR_END = 48;

/**
 * List props that keep its end in view as a reply grows or the keyboard opens, unless the reader
 * has scrolled back. A new `lastId` returns to the end. FlashList's own auto-scroll skips growth
 * that follows a scroll closely, which is all growth while a reply streams.
 */
export function useFollowEnd(lastId) {
  const ref = useRef(null);
  const following = useRef(true);
  const lastOffset = useRef(0);

  function follow() {
    if (following.current) ref.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const belowView = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (belowView <= NEAR_END) following.current = true;
    else if (contentOffset.y < lastOffset.current) following.current = false;
    lastOffset.current = contentOffset.y;
  }

  useEffect(() => {
    following.current = true;
    follow();
  }, [lastId]);

  return { onContentSizeChange: follow, onLayout: follow, onScroll, ref };
}
