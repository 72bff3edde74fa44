import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { metrics, useColors } from '../theme.ts';

const QR_SIZE = 168;
/** Scanners need four modules of white around the code, by night too. */
const QUIET_ZONE = 32;

export function QrCodeView({ value, label }: { value: string; label: string }) {
  const { plate: paper, ink } = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ padding: QUIET_ZONE, borderRadius: metrics.controlRadius, backgroundColor: paper }}
    >
      <QRCode value={value} size={QR_SIZE} color={ink} backgroundColor={paper} />
    </View>
  );
}
