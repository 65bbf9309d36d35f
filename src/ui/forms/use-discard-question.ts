import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { confirmDiscard } from '../overlays/confirm';

/** While `unsaved`, every way out of the screen asks first. Returns a function that lifts the guard after a save. */
export function useDiscardQuestion(unsaved: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const lifted = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (!lifted.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  return () => {
    lifted.current = true;
  };
}
