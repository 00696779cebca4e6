/** A vertical range in the coordinates of the scroll view's content. */
type VerticalRange = { top: number; height: number };

/** Returns how far to scroll to centre `paragraph` in `viewport`, or to show the start of a taller one. */
export function getCenteringDistance(paragraph: VerticalRange, viewport: VerticalRange): number {
  const spareHeight = Math.max(0, viewport.height - paragraph.height);
  return paragraph.top - spareHeight / 2 - viewport.top;
}

export function areRangesOverlapping(first: VerticalRange, second: VerticalRange): boolean {
  return first.top < second.top + second.height && second.top < first.top + first.height;
}
