/* React Native resolves left and right text alignment against the layout direction. */
.text-left.text-left {
  text-align: start;
}

.text-right.text-right {
  text-align: end;
}

/* A phone has no text selection on labels, focus outline or scroll gutter. */
body {
  user-select: none;
}

* {
  outline: none;
  scrollbar-width: none;
}

/* The slider's browser build inverts its values but not its drawing. */
[data-testid='slider-rtl'] {
  direction: rtl;
}

/* expo-gl's browser canvas takes pointer events even under pointerEvents="none", which a phone honours. */
canvas {
  pointer-events: none !important;
}
