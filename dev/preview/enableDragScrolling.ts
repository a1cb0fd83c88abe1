const MIN_DRAG_DISTANCE = 8;

function findHorizontalScroller({target}: Event): Element | null {
  let element = target instanceof Element ? target : null;
  while (element && !isHorizontalScroller(element)) {
    element = element.parentElement;
  }
  return element;
}

function isHorizontalScroller(element: Element): boolean {
  return (
    element.scrollWidth > element.clientWidth &&
    getComputedStyle(element).overflowX === 'auto'
  );
}

function startDrag(scroller: Element, startX: number): void {
  const startOffset = scroller.scrollLeft;
  const controller = new AbortController();
  const options = {capture: true, signal: controller.signal};
  let isDragging = false;

  function handleMove({clientX}: MouseEvent) {
    isDragging ||= Math.abs(clientX - startX) >= MIN_DRAG_DISTANCE;
    if (isDragging) {
      scroller.scrollLeft = startOffset + startX - clientX;
      getSelection()?.removeAllRanges();
    }
  }

  function handleClick(event: MouseEvent) {
    if (isDragging) {
      event.stopPropagation();
    }
  }

  function handleRelease() {
    // Deferred, because `click` follows `mouseup`.
    setTimeout(() => controller.abort());
  }

  addEventListener('mousemove', handleMove, options);
  addEventListener('click', handleClick, options);
  addEventListener('dragstart', event => event.preventDefault(), options);
  addEventListener('mouseup', handleRelease, options);
}

/** Lets a mouse drag the horizontal lists in `root`, which its wheel cannot scroll. */
export function enableDragScrolling(root: HTMLElement): void {
  root.addEventListener('mousedown', event => {
    const scroller = findHorizontalScroller(event);
    if (scroller && event.button === 0) {
      startDrag(scroller, event.clientX);
    }
  });
}
