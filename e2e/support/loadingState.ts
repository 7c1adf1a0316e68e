/** Runs in the page. What lies outside the viewport loads lazily, so it does not count. */
export function isViewportLoaded(): boolean {
  const skeletons = document.querySelectorAll('[role="progressbar"][aria-label="Loading"]');
  const loadingImages = [...document.images].filter((image) => !image.complete);
  return [...skeletons, ...loadingImages].every((element) => {
    const { top, bottom, left, right } = element.getBoundingClientRect();
    return bottom <= 0 || right <= 0 || top > innerHeight || left > innerWidth;
  });
}
