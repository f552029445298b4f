import { useEffect, useRef, useState } from "react";

const RESUME_DISTANCE = 48;
// FlashList keeps scrolling to the top of its last row for 100 ms after its first layout.
const INITIAL_SCROLL_TIMEOUT_MS = 150;

/**
 * Keeps the end of a FlashList in view as a reply grows or the keyboard opens, unless the user has
 * scrolled up. A new `lastId` resumes it. If the view that takes `onAnchorLayout` ends the list
 * and is taller than the viewport, its top is kept in view instead. FlashList's own auto-scroll
 * skips growth that closely follows a scroll, which is all growth while a reply streams.
 */
export function useAutoScroll(lastId) {
  const listRef = useRef(null);
  const isEnabled = useRef(true);
  const previousScroll = useRef({ offset: 0, viewport: 0 });
  const heights = useRef({ anchor: 0, content: 0, viewport: 0 });
  const [isInitialized, setInitialized] = useState(false);

  function scrollToTarget() {
    if (!isEnabled.current) return;
    const y = getTargetOffset(heights.current);
    listRef.current?.getNativeScrollRef()?.scrollTo({ animated: false, y });
  }

  function updateHeight(name, height) {
    heights.current[name] = height;
    scrollToTarget();
  }

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const offset = contentOffset.y;
    const viewport = layoutMeasurement.height;
    // onContentSizeChange can arrive before or after the scroll event that the change causes.
    const content = Math.min(contentSize.height, heights.current.content);
    const targetOffset = getTargetOffset({ anchor: heights.current.anchor, content, viewport });
    // The offset also falls when the viewport grows, as it does when the keyboard closes.
    const isUserScrollingUp =
      offset < previousScroll.current.offset && viewport === previousScroll.current.viewport;
    if (targetOffset - offset <= RESUME_DISTANCE) isEnabled.current = true;
    else if (isUserScrollingUp) isEnabled.current = false;
    previousScroll.current = { offset, viewport };
  }

  useEffect(() => {
    isEnabled.current = true;
    scrollToTarget();
  }, [isInitialized, lastId]);

  return {
    listProps: {
      onContentSizeChange: (width, height) => updateHeight("content", height),
      onLayout: ({ nativeEvent }) => updateHeight("viewport", nativeEvent.layout.height),
      onLoad: () => setTimeout(setInitialized, INITIAL_SCROLL_TIMEOUT_MS, true),
      onScroll: handleScroll,
      ref: listRef,
    },
    onAnchorLayout: ({ nativeEvent }) => updateHeight("anchor", nativeEvent.layout.height),
  };
}

function getTargetOffset({ anchor, content, viewport }) {
  return Math.max(0, content - Math.max(anchor, viewport));
}
