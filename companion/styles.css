@tailwind base;
@tailwind utilities;

@layer base {
  body {
    @apply bg-page font-regular text-body text-ink antialiased;
    overflow-wrap: anywhere;
  }

  * {
    outline-color: var(--accent);
    scrollbar-color: var(--outline) transparent;
    scrollbar-width: thin;
  }

  /* Arabic letters join, so they take no tracking, and their marks need a taller line. */
  html:lang(ar) * {
    letter-spacing: 0;
    line-height: 1.5;
  }

  ::-webkit-search-cancel-button {
    cursor: pointer;
    filter: grayscale(1);
  }

  :focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }
}
