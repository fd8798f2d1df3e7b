import { useState } from 'react';

import { useSettled } from '@/hooks/useSettled';

/** Text being typed, and `q`: the same once the typing pauses, or at once on `enter` or `clear`. */
export function useTypedSearch(initial = '') {
  const [typed, setTyped] = useState(initial);
  const settled = useSettled(typed);
  const [q, setQ] = useState(initial.trim());
  const text = typed.trim();
  if (settled === typed && q !== text) setQ(text);
  return {
    typed,
    setTyped,
    q: q || undefined,
    typing: q !== text,
    enter: () => setQ(text),
    clear() {
      setTyped('');
      setQ('');
    },
  };
}
