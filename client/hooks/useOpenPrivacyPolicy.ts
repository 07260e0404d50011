import { Linking } from 'react-native';
import { useServices } from '@/contexts/services';

export function useOpenPrivacyPolicy(): () => void {
  const { apiClient } = useServices();
  return () => void Linking.openURL(`${apiClient.baseUrl}/privacy`);
}
