import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { CORNER, SPACE } from '../../constants/theme';

interface QrCodeProps {
  value: string;
  /** For screen readers. */
  label: string;
  size?: number;
}

/** Black on white in both themes, since scanners need that. */
export function QrCode({ value, label, size = 180 }: QrCodeProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{
        alignSelf: 'center',
        padding: SPACE.lg,
        borderRadius: CORNER.card,
        backgroundColor: 'white',
      }}
    >
      <QRCode value={value} size={size} />
    </View>
  );
}
