import { useRoute } from '@react-navigation/native';
import { Screen } from '../components/ui';

export function UnbuiltScreen() {
  return <Screen title={useRoute().name} />;
}
