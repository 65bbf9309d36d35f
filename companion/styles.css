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

  ::-webkit-search-cancel-button {
    cursor: pointer;
    filter: grayscale(1);
  }

  :focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }
}
