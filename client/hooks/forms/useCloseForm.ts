import { useToast } from '@/contexts/toast';
import { useAppNavigation } from '../useAppNavigation';

/** Returns a callback that confirms a save with a toast and goes back. */
export function useCloseForm(message: string): () => void {
  const navigation = useAppNavigation();
  const showToast = useToast();
  return () => {
    showToast({ message });
    navigation.goBack();
  };
}
