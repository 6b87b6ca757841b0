@tailwind base;
@tailwind components;
@tailwind utilities;

/* Tailwind's own grey for placeholders is too pale to read on a white field. */
@layer base {
  input::placeholder,
  textarea::placeholder {
    @apply text-muted;
  }
}
