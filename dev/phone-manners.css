/* Where a browser's defaults differ from a phone's, these bring it into line. */

#root {
  flex-direction: column;
}

html,
body {
  overscroll-behavior: none;
  -webkit-tap-highlight-color: transparent;
}

/* A multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* An input shows focus by its caret and border. */
input:focus,
textarea:focus {
  outline: none;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

/* A browser ignores maxFontSizeMultiplier, so these repeat the limits that the kit sets with it. */
.text-large,
.text-large-arabic {
  zoom: min(1, 1.5 * 16px / 1rem);
}

.text-title,
.text-title-arabic,
.text-display,
.text-display-arabic {
  zoom: min(1, 1.3 * 16px / 1rem);
}

:is([role='tab'], [data-testid='swipe-action']) :is(.text-caption, .text-caption-arabic) {
  zoom: min(1, 1.1 * 16px / 1rem);
}

svg {
  flex-shrink: 0;
}

.date-picker {
  box-sizing: border-box;
  min-width: 0;
  border-style: solid;
}

.date-picker::-webkit-datetime-edit-fields-wrapper,
.date-picker::-webkit-calendar-picker-indicator {
  padding-block: 0;
}

/* Any box that clips or scrolls would otherwise hand a sideways drag back to the browser. */
.touch-pan-y,
.touch-pan-y * {
  touch-action: pan-y;
}

/* Except a table that scrolls sideways, which takes the drag from the page as a phone's scroll view does. */
.touch-pan-y .touch-pan-x * {
  touch-action: pan-x pan-y !important;
}

/* React Native reads a text's left and right as start and end. */
[dir='rtl'] .text-left {
  text-align: right;
}

[dir='rtl'] .text-right {
  text-align: left;
}

/* An empty input runs the way of the layout. */
[dir='rtl'] :placeholder-shown {
  direction: rtl;
  unicode-bidi: isolate;
}

/* Text in a row may be narrower than its longest word. */
div {
  min-width: 0;
}

/* A text needs no layer of its own, and each layer slows painting and hit testing. */
div[dir='auto']:not(.absolute) {
  position: static;
}

/* A touch is measured from the window's corner, which on a phone is the app's corner too. */
[data-testid='tap-shield'] {
  position: fixed !important;
}
