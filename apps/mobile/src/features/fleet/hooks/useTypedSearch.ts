import { useEffect, useState } from 'react';

const PAUSE_MS = 300;

/** `q` follows the typed text after a pause, because the park allows only two calls a second. */
export function useTypedSearch() {
  const [value, onChangeText] = useState('');
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(value.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return { q, isTyping: q !== value.trim(), input: { value, onChangeText, maxLength: 100 } };
}
