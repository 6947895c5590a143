import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { COLUMN, CORNER, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import { useConnection } from '../../store/connection';
import { NOTICE_ICONS } from './Banner';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

function ToastCard({ tone, message }: { tone: keyof typeof NOTICE_ICONS; message?: string }) {
  const styles = useStyles();
  return (
    <View style={[COLUMN, { pointerEvents: 'none' }]}>
      <Row gap="md" role="alert" style={styles.toast}>
        <Icon name={NOTICE_ICONS[tone]} tone={tone} />
        <Text>{message}</Text>
      </Row>
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const LOOKS: ToastConfig = {
  success: ({ isVisible, text1 }) => isVisible && <ToastCard tone="gain" message={text1} />,
  error: ({ isVisible, text1 }) => isVisible && <ToastCard tone="loss" message={text1} />,
  info: ({ isVisible, text1 }) => isVisible && <ToastCard tone="action" message={text1} />,
};

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  // Clear of the header, and of the offline notice under it.
  const offset = useConnection((state) => state.isOnline) ? 64 : 104;
  return <Toast config={LOOKS} topOffset={top + offset} swipeable={false} />;
}

const useStyles = themedStyles((colors) => ({
  toast: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
    boxShadow: '0 8px 24px rgba(3, 6, 12, 0.28)',
  },
}));
