import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { goBack } from './TopBar';

/** The sheet over a list that edits a row or adds one. A link with `?add=1` opens it, and saving then returns there. */
export function useEditor<Item>() {
  const cameToAdd = useLocalSearchParams<{ add?: string }>().add !== undefined;
  const [editing, setEditing] = useState<{ item?: Item; returns?: boolean } | undefined>(
    cameToAdd ? { returns: true } : undefined,
  );
  const close = () => setEditing(undefined);
  return {
    isOpen: editing !== undefined,
    item: editing?.item,
    open: (item?: Item) => setEditing({ item }),
    close,
    finish: () => {
      close();
      if (editing?.returns) goBack();
    },
  };
}
