/*
 * A phone keeps each drawn view as a bitmap and only transforms it during a pan, pinch or drag. A browser
 * repaints the SVG on every frame unless the moving elements are compositor layers.
 */
[data-testid='board-world'],
[data-testid='board-world'] [style*='transform'] {
  will-change: transform;
}
